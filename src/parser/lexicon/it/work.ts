import type {Vocabulary} from '../vocabulary';

export const WORK: Vocabulary = {
  work: {
    1: `
      agenda aggiornare appartamento appuntamento articolo banco biologico
      bordo campagna campioni capi capitolo chiudere classe compiti completare
      completato controllare corretto cucito dati disegni documento dogana
      domanda email esame fiera file finire finito firmato foglio furgone
      guasto guidato inviare inviato lezioni mail mandare negozio ordine
      preparare presentare presentato programma prove quadro raccogliere
      raccolta raccolto regione reti ricerca richiamare richiesta riparato
      risposta serra signora signori smontato sostituito sposa squadra stampa
      stampe studiare studiato studio tavoli titolare trattamento tubo`,
    2: `
      accorciato affidato agente allegati amministratore amministrazione
      appello appuntamenti arare archivio armatura assemblea assessore
      assicurato assistenza assistito atti attico atto attrezzatura aumento
      avvocato badge balayage banchetto bancone bando bilocale bolla bolle
      bottega brand brigata business caf cameriere camion capannone carico
      caserma casting catalogare catalogato catalogo catechismo catering
      cattedra chef cisterna classi codice_sorgente collaborazione colli
      colloqui comandante commerciale commercialista comparsa compromesso
      concorrenza concorso conferenza consegna consegnare consegnato contenuti
      convegno convenzione cooperativa coperti correggere corrispondenza
      corso_di_aggiornamento cuoco database delega dipartimento direzione
      dirigenza distinta documentazione documenti doposcuola edile editore
      elaborato elementari equipaggio esecutivo esperimento ettaro excel
      fascicolo file_excel fiscale formazione fotovoltaico fresa gestione
      getto giro_clienti giudice giunta grafica grammatica imbiancare
      imbiancato immobile impasti impresa incaricato infissi ingaggio
      installato installazione intervento_da intervista inventario ispezione
      laboratorio lancio lavorando lavorare lavori lavoro legale licenza
      listini listino locandina logo macchinari macchinario manager
      manutenzione marketing merce ministero misurazioni modifiche moduli
      modulo monolocale montaggio montata montato notaio notifica notturno
      officina omelia operatore ordini organico orli pagelle pannelli parere
      patronato pattuglia periodici piastrelle portale posa posato pozzo
      prenotazioni preside primario procedura procura produzione promozione
      provino qualifica rammendato rappresentante recensioni reception reclamo
      redazione referente registro registro_elettronico regolamento relazione
      requisiti restaurato restauro revisione_del ribalta rilievi rilievo
      riparazione rogito salone scadenze scaletta scaricato scarico scavo
      scheda_tecnica schede sciopero sede segretario selezione seminario
      sentenza server sito soci socio sollecitare sollecito sostituzione
      specifiche spedire squadra_di stima strategia studenti sviluppo tabella
      tavole team teams titolari tornio tracce traduzione tratta trilocale
      tubi turisti tutor ulivi utenti utenza variante vendite venditore
      verniciato vetrine vidimare villetta volantini volumi zoom`,
    2.5: `
      abbattimento agnelli agronomo alveari arato aratura arnie asfaltato
      asfalto azienda balle battiscopa bestiame betoniera braccianti cagliata
      calate cantina_sociale carpenteria carteggiato caseificazione casseri
      cavidotto climatizzatori coibentazione coldiretti collettori concessione
      concimato concimazione consorzio controsoffitto convergenze cordolo
      demolizione diradamento diserbo ditta ettari falegnameria fienagione
      fieno filari fognature fondazioni frantoio fresato frutteto fughe
      giornale_di_pesca grondaie guaine imbottigliamento imbottigliato
      impalcatura innestato innesti intonacare inverter irrigazione lattoneria
      legatura letame levigato liquame macerie mangime manze mietitrebbia
      mietitura molitura motozappa mucche mungitura munto nasse oliveto
      ormeggio pac palamiti pecore pescherecci piallato piastrellare pollaio
      pompa_di_calore potare potato potatura pozzetto progetto radiatori
      sarchiato scacchiato scrofe semina seminato serre sfalcio smielatura
      stalla stuccato svinatura tappezzeria tariffare tosatura trapiantato
      trasmesso trasmettere trattamenti trattore trebbiatura trinciato
      trinciatura uliveto vacche vendemmia vendemmiato verniciatura vigna
      vigneto vitelli zappato`,
    3: `
      abbattitore abstract acconciatura_sposa accreditamento acquisito
      acquisizione adempimenti affiancamento affidamento
      agenzia_(immobiliare|di_comunicazione) aggiudicazione aiuto_cuoco
      al_lavoro allestimento allestito allieva allievi allievo alternanza
      alunna alunni alunno ammortamenti anagrafe analista appaltatore appalto
      apprendista architetto archiviazione area_manager arringa
      assegno_di_ricerca assemblea_condominiale assemblea_dei_soci assistita
      assistiti assunto assunzione asta_del_pesce attestazione audit autista
      autocertificazione autotrasporto avanzamento avanzamento_lavori
      aziendale aziende back_office backend backup_server banca_dati bancali
      banco_al_mercato bandi bilanci bilancio bilico bozza bozze brainstorming
      brief brochure budget_approvato budget_aziendale budgeting bug
      business_plan buste_paga cablaggio cablato caldaie call call_center
      cambio_biancheria cambio_turno camerieri campionario canaline
      cancelleria candidatura cantiere capa caparra_confirmatoria capitaneria
      capitolato capo capo_area capocantiere capomastro caporedattore
      caporedattrice caporeparto caposala caposquadra capoturno capoufficio
      cappotto_termico carico_merce carrello_elevatore carta_intestata
      cartamodello cartelle_cliniche cartelle_tradotte cartellino cartongesso
      casa_editrice cassazione catalogazione catastale catasto cda cedolini
      centralino certificazione_iso certificazioni cessione chiamata_urgente
      chiusura_(mese|trimestre|bilancio) chiusura_cassa cila circolare
      citofono classe_(prima|seconda|terza|quarta|quinta) cliente clientela
      clienti cmr coaching codice_appalti collaboratore collaboratrice
      collaudato collaudi collaudo collega colleghe colleghi collegio_docenti
      colloquio colture comande commerciali commessa commesse committente
      committenza comparsa_conclusionale compravendita compravendite computo
      computo_metrico comunicato_stampa conference conferenza_stampa
      conformita consegne consegne_infermieristiche consiglio_comunale
      consiglio_di_amministrazione consiglio_di_classe consiglio_pastorale
      consulente consulenza consulenze consuntivo contabile contabilita
      contenzioso contrattazione contratti contratto controllo_asl
      controllo_di_gestione controllo_qualita controparte coordinamento
      coordinatore coordinatrice copy correlatore corriere corrispettivi
      corse_taxi corso_(aziendale|ecm|antincendio) corso_sicurezza
      cronotachigrafo curriculum customer_care cv da_consegnare damigelle
      data_entry dato_ripetizion(e|i) datore ddt deadline debugging
      decreto_ingiuntivo deleghe delibera demo deploy deployare depositare
      depositata deposito_mezzi deposito_telematico determina di_guardia
      di_lavoro dichiarativi dichiarazione_dei_redditi dichiarazioni
      differenziale diffida diffide dimissione dimissioni dipendente
      dipendenti direttivo direttore direttore_lavori direttrice dirigente
      disciplinare dispatcher docenza documentale doppio_turno dottorato
      dottore_commercialista durc e_commerce ecm elaborati emessa emesso
      escavatore fascicoli fatturare fatturazione fatturazioni
      fiera_di_settore filiale fixare follow_up formatore fornitore fornitori
      fornitura forniture franchising freelance frontend funzionario galenico
      gara_d_appalto geometra gestionale gettata giro_posta giro_visite glo
      graduatoria grafico gruppo_di_turisti guida_turistica haccp hr
      impaginato impaginazione impianti impianto impiegati imprenditore
      inadempienza incarichi incarico indice_analitico infornata ingegnere
      inquadramento inserzioni interrogazioni intonacato intonaco invalsi
      ispettore istanza istruttoria kickoff landing_page lavapiatti lavorativa
      lavorativo lavorato lavorazione lavorazioni lead legal
      lettera_di_incarico lezioni_individuali licenziamento licenziato
      linea_cucina linea_di_produzione linea_fredda liquidazione_iva locazione
      logistica magazziniere magazzino maitre mandato_di manodopera
      manoscritto manovale mansione mansioni manutentore maresciallo massetto
      mediatore mediazione meeting memorandum memoria_difensiva
      mensa_aziendale mercato_estero mercato_ittico mercato_settimanale merge
      messa_in_prova microscopio migrazione mise_en_place mixaggio mockup
      modulistica monitoraggio montaggio_video muletto negoziazione newsletter
      nota_(spese|di_credito) notarile nuovo_lavoro offerta_economica
      offerta_tecnica onboarding operai operaio operatori ordinativo
      ordinazioni ordine_(al_fornitore|fornitore) ordine_del_giorno
      organigramma oss outsourcing paper part_time partita_iva
      partner_commerciale pazienti pcto pec pei periodo_di_prova perito
      perizia perizie permesso_retribuito peschereccio pianificazione
      piano_(industriale|marketing|di_lavoro) piano_editoriale piano_ferie
      piantone piastrellato pieghe pignoramento pitch pizzaiolo planimetria
      planimetrie polizze ponteggi ponteggio portafoglio_clienti portfolio
      posa_in_opera post_produzione pratica pratica_edilizia praticantato
      praticante pratiche preavviso precetto prefettura prendere_le_misure
      presentazione presentazioni preso_le_misure pressa_piegatrice
      prestato_servizio preventivazione prima_nota procedure progettazione
      progettista progetto_esecutivo programmatore programmazione
      pronto_intervento proposta_commerciale prospetti protocollare
      protocollato protocolli protocollo prototipi prototipo prova_abito
      prova_trucco prove_generali provveditorato provvigioni pull_request
      quadratura quadro_elettrico questura quietanza radiotaxi ragioneria
      rammendo rapportini rapportino rappresentanza rasatura rassegna_stampa
      reagenti rebranding rebuttal recapiti reclami reclutamento recruiter
      redatto redigere refactoring referee registratore_di_cassa relatore
      rendering rendicontazione rendiconto reparto reperibile reperibilita
      report reportistica responsabile restyling retro revisione_bozze
      revisore revisori riassortimento ricevimento_genitori riconciliazione
      ricorrente ricorsi ricorso ricoveri rider rientro_(al_lavoro|in_ufficio)
      rilasciato rilascio rimorchio riorganizzazione risorse_umane
      ristrutturazione ritenuta riunione riunioni roadmap sal sala_operatoria
      sala_piena sala_prove saldatura salvavita scadenzario scarico_merci
      scavo_archeologico scheda_cliente schede_clienti scontrini scrutini
      segretaria segreteria seo serramenti servizio_(pranzo|cena|serale)
      servizio_di_(notte|guardia) servizio_di_sala servizio_fotografico
      set_fotografico shampista shippare shooting sicurezza_sul_lavoro
      sindacato sinistri sinistro sistemista slide smart_working smartworking
      smontante smonto social_media solaio sopralluoghi sopralluogo sostituta
      sottomettere soundcheck specializzando spedizioni spedizioniere
      sportello_utenti sprint stage stagista stakeholder standup startup
      stato_avanzamento straordinari straordinario subappaltatore subappalto
      supervisione supervisore supplente supplenza sviluppatore tabulati
      tachigrafo tagliandi tar task team_building team_leader telelavoro
      tempistiche termine_per termoidraulica tesi tesina tesisti
      test_automatici testing ticket_aperti ticket_clienti timbrato timbratura
      timesheet tinteggiato tirocinante tirocini tirocinio toelettature
      torte_su_ordinazione tour_guidato transfer_aeroporto trasferta
      trattativa trattative triage tribunale trimestrale turnazione turni
      turno turno_in_farmacia udienza ufficio ufficio_(acquisti|personale)
      ufficio_tecnico urbanistica valutazione_rischi verbale verbali
      verbalizzare verifica_(ispettiva|fiscale) verifiche vertenza videocall
      videoconferenza visura visure volantinaggio voltura webinar wireframe
      workflow workshop`,
  },
  client: `cliente committente ditta sig signor signora`,
  paperwork: {
    quote: `
      aspetto_conferma chiesti collab compenso
      ho_detto_che_(ci_vogliono|viene|costa|sono)
      offerta_(per|a|al|alla|da)_(cliente|lavoro) offerta_commerciale
      offerta_del_fornitore preventivato preventivi preventivo proposta
      quotazione quote stima stimato tariffa`,
    invoice: `fatt fattura fatturati fatture notula parcella proforma`,
  },
  dealing: `
    acconto anticipo bozza call consegnare contratto incontro inviare lavoro
    logo mandare presentazione progetto riunione sito sopralluogo`,
};
