import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    3: `
      cliente clienti committente riunione riunioni meeting call videocall
      conference deadline straordinario straordinari turno turni ufficio capo
      responsabile direttore direttrice direzione collega colleghi colleghe
      dipendenti risorse_umane colloquio curriculum cv candidatura assunzione
      assunto dimissioni contratto stage tirocinio tutor apprendista cantiere
      sopralluogo collaudo manodopera capitolato computo geometra architetto
      fornitore fornitori commessa appalto bando pratica pratiche protocollare
      verbale perizia consulenza contabilita bilancio buste_paga presentazione
      slide report relazione smart_working smartworking lavorato al_lavoro
      di_lavoro trasferta aziendale part_time timbrato cablato impianto
      conformita debugging deploy bug fixare rilascio sprint brief bozza bozze
      mockup landing_page tesi relatore udienza ricorso scrutini
      consiglio_di_classe collegio_docenti verifiche alunni pazienti reparto
      inventario magazzino gestionale campagna newsletter shooting portfolio
      startup webinar prestato_servizio soci dichiarazioni affiancamento
      reperibilita dottore_commercialista`,
    2: `
      lavoro lavori lavorare lavorando consegna consegnare consegnato team
      squadra_di mail email documentazione documenti sito logo grafica
      revisione_del modifiche ordini spedire installato installazione montato
      montata montaggio posa manutenzione intervento_da capannone officina
      amministratore convegno formazione corso_di_aggiornamento traduzione
      archivio reception teams zoom commercialista avvocato notaio cooperativa
      patronato caf sollecitare correggere compiti studiato studiare esame
      server database codice_sorgente marketing vendite fotovoltaico`,
    1: `
      mandare inviare inviato preparare finire finito aggiornare controllare
      chiudere richiamare firmato file domanda risposta richiesta programma
      classe lezioni squadra dati foglio documento agenda guasto riparato
      sostituito smontato tubo appartamento banco prove stampa stampe disegni
      signori negozio quadro articolo capitolo ordine corretto fiera ricerca
      raccolta raccolto raccogliere trattamento capi biologico serra regione
      tavoli campioni cucito dogana titolare furgone`,
    2.5: `progetto azienda ditta`,
  },
  heading: {
    work: `lavoro`,
    health: `salute`,
    training: `allenamento palestra`,
    life: `diario vita`,
    money: `spesa_di soldi`,
  },
  life: {
    1: `dopo_il_lavoro dopo_lavoro dopo_il_cantiere`,
  },
};
