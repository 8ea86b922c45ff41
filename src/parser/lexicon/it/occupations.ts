import type {Vocabulary} from '../vocabulary';

export const OCCUPATIONS: Vocabulary = {
  work: {
    3: `
      accreditamento adempimenti affidamento aggiudicazione
      agenzia_(immobiliare|di_comunicazione) ammortamenti analista appaltatore
      archiviazione area_manager assemblea_condominiale attestazione
      autocertificazione avanzamento avanzamento_lavori aziende back_office
      banca_dati bandi bilanci budgeting business_plan caparra_confirmatoria
      capo_area capoufficio caposquadra carta_intestata centralino
      certificazioni cessione chiusura_(mese|trimestre|bilancio) clientela
      codice_appalti collaudi commerciali committenza compravendita consulente
      consulenze contabile contrattazione contratti controllo_di_gestione
      coordinamento corso_(aziendale|ecm|antincendio) customer_care data_entry
      deleghe demo dichiarativi diffide dipendente direttivo disciplinare
      documentale e_commerce elaborati fatturazioni follow_up formatore
      forniture fornitura franchising freelance funzionario graduatoria
      impiegati imprenditore inadempienza incarichi inquadramento inserzioni
      istruttoria lavorativa lavorativo lettera_di_incarico locazione
      logistica magazziniere mansione mansioni manutentore mediatore
      memorandum mercato_estero modulistica monitoraggio negoziazione
      nota_(spese|di_credito) notarile offerta_economica onboarding operatori
      ordinativo organigramma outsourcing partner_commerciale perizie
      pianificazione piano_(industriale|marketing|di_lavoro) pratica_edilizia
      praticante praticantato presentazioni preventivazione procedure
      progettazione progettista programmatore proposta_commerciale
      protocollato prototipi provveditorato quietanza rappresentanza
      reclutamento reportistica revisore ricorsi riorganizzazione ritenuta
      roadmap scadenzario scheda_cliente segretaria sicurezza_sul_lavoro
      sistemista sopralluoghi spedizioniere stagista stakeholder
      stato_avanzamento subappaltatore supervisione supervisore tabulati task
      team_leader telelavoro tempistiche testing timesheet tirocini trattative
      trimestrale ufficio_(acquisti|personale) urbanistica valutazione_rischi
      verbali verifica_(ispettiva|fiscale) vertenza videoconferenza visure
      voltura workflow deployare shippare sottomettere rebuttal referee cmr
      carico_merce redatto redigere emesso emessa catastale compravendite
      protocolli galenico turno_in_farmacia capitaneria asta_del_pesce
      mercato_ittico prova_trucco acconciatura_sposa damigelle aiuto_cuoco
      pizzaiolo abbattitore linea_fredda servizio_di_sala pcto alternanza
      grafico sostituta capa rientro_(al_lavoro|in_ufficio) coaching
      budget_approvato legal catalogazione transfer_aeroporto`,
    2: `
      gestione portale concorso selezione variante strategia regolamento
      procedura conferenza legale stima assemblea cameriere cuoco contenuti
      brand lancio turisti ministero periodici sostituzione ribalta edile
      imbiancare imbiancato arare ulivi pozzo cisterna ettaro affidato
      incaricato elementari`,
    2.5: `
      piastrellare intonacare casseri cordolo fondazioni fognature asfalto
      asfaltato pozzetto cavidotto inverter pompa_di_calore climatizzatori
      collettori radiatori controsoffitto battiscopa fughe stuccato
      carteggiato levigato piallato falegnameria carpenteria lattoneria
      grondaie coibentazione guaine impalcatura betoniera demolizione macerie
      convergenze verniciatura tappezzeria abbattimento sfalcio trinciatura
      concimazione innestato trapiantato sarchiato zappato scacchiato legatura
      diradamento svinatura smielatura alveari pollaio scrofe manze agnelli
      tosatura caseificazione cagliata letame liquame mietitrebbia pescherecci
      palamiti nasse`,
    1: `completato completare presentato presentare guidato`,
  },
};
