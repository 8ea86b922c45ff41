import type {Vocabulary} from '../vocabulary';

export const TRADES: Vocabulary = {
  work: {
    3: `
      ponteggio ponteggi massetto intonaco intonacato cartongesso gettata
      solaio escavatore muletto carrello_elevatore bancali capocantiere
      capomastro manovale operaio operai subappalto direttore_lavori ingegnere
      perito cila sal durc quadro_elettrico salvavita cablaggio citofono
      differenziale canaline impianti caldaie termoidraulica saldatura
      pressa_piegatrice linea_di_produzione capoturno caporeparto
      controllo_qualita ddt scarico_merci corriere spedizioni tachigrafo
      bilico rimorchio autista rider deposito_mezzi rapportino rapportini
      commesse lavorazione lavorazioni posa_in_opera serramenti piastrellato
      tinteggiato rasatura cappotto_termico ristrutturazione pronto_intervento
      chiamata_urgente servizio_(pranzo|cena|serale) mise_en_place camerieri
      comande haccp chiusura_cassa scontrini corrispettivi
      registratore_di_cassa campionario riassortimento
      ordine_(al_fornitore|fornitore) allestimento allestito doppio_turno
      smonto smontante turnazione di_guardia reperibile cambio_turno
      piano_ferie permesso_retribuito cartellino timbratura mensa_aziendale
      sindacato caposala coordinatrice coordinatore oss
      consegne_infermieristiche cartelle_cliniche giro_visite triage ecm
      tirocinante specializzando dimissione ricoveri sala_operatoria assistiti
      allievo allievi allieva alunno alunna
      classe_(prima|seconda|terza|quarta|quinta) supplenza supplente dirigente
      interrogazioni programmazione ricevimento_genitori dato_ripetizion(e|i)
      invalsi pei dottorato assegno_di_ricerca paper abstract revisori tesina
      tesisti correlatore incarico mandato_di collaboratore collaboratrice
      casa_editrice caporedattore impaginazione impaginato cartelle_tradotte
      revisione_bozze indice_analitico manoscritto comunicato_stampa
      rassegna_stampa cancelleria memoria_difensiva controparte
      decreto_ingiuntivo diffida deposito_telematico fascicoli istanza
      contenzioso prima_nota partita_iva fatturazione fatturare
      liquidazione_iva dichiarazione_dei_redditi cedolini riconciliazione
      quadratura rendiconto rendicontazione consuntivo budget_aziendale cda
      consiglio_di_amministrazione assemblea_dei_soci gara_d_appalto delibera
      determina protocollo sportello_utenti segreteria ordine_del_giorno
      circolare audit certificazione_iso trattativa offerta_tecnica
      provvigioni portafoglio_clienti lead planimetria visura catasto polizze
      sinistro sinistri filiale hr recruiter licenziato licenziamento
      periodo_di_prova preavviso nuovo_lavoro team_building corso_sicurezza
      datore standup retro ticket_aperti rilasciato merge pull_request backend
      frontend refactoring sviluppatore collaudato test_automatici migrazione
      backup_server wireframe prototipo restyling rebranding brochure
      montaggio_video post_produzione servizio_fotografico piano_editoriale
      copy seo social_media pitch kickoff brainstorming workshop
      comparsa_conclusionale termine_per ricorrente precetto pignoramento
      mediazione arringa cassazione tar depositata depositare volantinaggio
      shampista pieghe autotrasporto cronotachigrafo dispatcher verbalizzare
      consiglio_comunale ufficio_tecnico anagrafe ragioneria prefettura
      questura maresciallo piantone servizio_di_(notte|guardia)
      consiglio_pastorale caporedattrice conferenza_stampa reagenti colture
      microscopio scavo_archeologico planimetrie prospetti rendering
      progetto_esecutivo computo_metrico tagliandi giro_posta recapiti
      infornata ordinazioni torte_su_ordinazione cambio_biancheria assistita
      toelettature schede_clienti lezioni_individuali peschereccio call_center
      ticket_clienti reclami soundcheck sala_prove prove_generali mixaggio
      set_fotografico rammendo cartamodello prova_abito messa_in_prova
      controllo_asl ispettore linea_cucina lavapiatti maitre sala_piena
      guida_turistica gruppo_di_turisti tour_guidato corse_taxi
      mercato_settimanale banco_al_mercato fiera_di_settore pec docenza
      acquisito acquisizione da_consegnare radiotaxi`,
    2.5: `
      trattore vendemmia vendemmiato potatura potato potare semina seminato
      aratura arato trebbiatura mietitura fienagione fieno balle mungitura
      munto stalla vacche mucche vitelli pecore bestiame mangime agronomo
      vigneto vigna uliveto oliveto frutteto filari ettari serre irrigazione
      concimato diserbo trattamenti fresato trinciato motozappa frantoio
      molitura imbottigliato imbottigliamento cantina_sociale consorzio
      braccianti pac coldiretti arnie innesti calate ormeggio
      giornale_di_pesca concessione tariffare trasmesso trasmettere`,
    2: `
      modulo moduli registro schede scheda_tecnica grammatica tabella excel
      file_excel sollecito scadenze appuntamenti giro_clienti camion
      attrezzatura macchinario macchinari riparazione verniciato tubi pannelli
      villetta bottega bancone provino tavole rilievo rilievi misurazioni
      scarico scaricato balayage rogito registro_elettronico brigata
      rammendato accorciato orli piastrelle attico trilocale bilocale
      monolocale listino vidimare licenza catalogato catalogare restauro
      restaurato classi volumi`,
    1: `appuntamento signora sposa studio reti bordo`,
  },
  expense: {
    materials: `
      sabbia ghiaia calce malta mattoni colla collante guaina isolante tubi
      raccordi valvola guarnizioni bulloni chiodi staffe cerniere
      carta_vetrata nastro_isolante fascette morsetti canalina placche
      elettrodi lamiera tavole pannelli ricambi ricambio cinghia cuscinetti
      filtro filtri mangime fieno sementi fitofarmaci verderame diserbante
      reti cassette imballaggi etichette scatoloni merce`,
    tools: `
      smerigliatrice levigatrice seghetto motosega decespugliatore motozappa
      compressore saldatrice livella cazzuola badile zappa carriola tester
      chiavi_inglesi forbici cesoie lame dischi tuta_da_lavoro
      scarpe_antinfortunistiche divisa camice zoccoli fonendoscopio
      guanti_da_lavoro coltelli`,
    work: `
      operai braccianti manovale albo ordine_professionale quota_(albo|ordine)
      opi enpam inarcassa cassa_forense sindacato pubblicita sponsorizzata
      consulente consulente_del_lavoro affitto_(ufficio|studio|negozio)
      plateatico molitura ecm desk annunci idealista immobiliare_._it ormeggio
      matasse`,
  },
  shop: {
    work: `consorzio fornitore rivendita rappresentante`,
  },
  destined: {
    work: `
      fornitore grossista
      per_il_(negozio|salone|cantiere|lavoro|laboratorio|locale) per_l_ufficio
      per_lo_studio`,
  },
};
