import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    3: `
      cliente clienti committente riunione riunioni meeting call videocall
      conference deadline straordinario straordinari turno turni ufficio
      direttore direttrice collega colleghi colleghe dipendenti risorse_umane
      colloquio curriculum cv candidatura assunzione assunto dimissioni
      contratto tirocinio apprendista cantiere sopralluogo collaudo manodopera
      capitolato computo geometra architetto fornitore fornitori commessa
      appalto pratiche protocollare perizia consulenza contabilita buste_paga
      presentazione report smart_working smartworking lavorato al_lavoro
      di_lavoro trasferta aziendale part_time timbrato cablato conformita
      debugging deploy bug fixare rilascio sprint brief bozze mockup
      landing_page tesi relatore ricorso scrutini consiglio_di_classe
      collegio_docenti verifiche alunni pazienti reparto gestionale newsletter
      shooting portfolio startup webinar prestato_servizio dichiarazioni
      affiancamento reperibilita dottore_commercialista capo responsabile
      slide stage bozza pratica verbale impianto consegne magazzino tribunale
      udienza bilancio`,
    2: `
      lavoro lavori lavorare lavorando consegna consegnare consegnato team
      squadra_di mail email documentazione documenti sito logo grafica
      revisione_del modifiche ordini spedire installato installazione montato
      montata montaggio posa manutenzione intervento_da capannone officina
      amministratore convegno formazione corso_di_aggiornamento traduzione
      archivio reception teams zoom commercialista avvocato notaio cooperativa
      patronato caf sollecitare correggere server database codice_sorgente
      marketing vendite fotovoltaico scaletta relazione tutor bando inventario
      direzione soci produzione carico colli assistenza coperti chef
      rappresentante merce vetrine prenotazioni catering banchetto notturno
      badge sciopero primario utenti studenti cattedra preside pagelle
      colloqui doposcuola dipartimento laboratorio esperimento seminario
      collaborazione editore redazione intervista atto giudice notifica
      fascicolo agente immobile sede manager aumento promozione catalogo
      locandina volantini sviluppo appello parere sentenza procura salone
      tratta giunta assessore pattuglia caserma comandante omelia catechismo
      impasti recensioni equipaggio reclamo ingaggio casting ispezione tracce
      getto armatura scavo bolla bolle fresa tornio posato infissi comparsa
      assistito concorrenza corrispondenza commerciale business compromesso
      convenzione delega dirigenza distinta elaborato esecutivo fiscale
      impresa listini operatore organico qualifica referente requisiti
      segretario socio specifiche titolari utenza venditore atti allegati
      amministrazione assicurato`,
    1: `
      mandare inviare inviato preparare finire finito aggiornare controllare
      chiudere richiamare firmato file domanda risposta richiesta programma
      classe lezioni squadra dati foglio documento agenda guasto riparato
      sostituito smontato tubo appartamento banco prove stampa stampe disegni
      signori negozio quadro articolo capitolo ordine corretto fiera ricerca
      raccolta raccolto raccogliere trattamento capi biologico serra regione
      tavoli campioni cucito dogana titolare furgone campagna esame studiato
      studiare compiti`,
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
