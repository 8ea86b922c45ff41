import type {Vocabulary} from '../vocabulary';

export const OCCUPATIONS: Vocabulary = {
  work: {
    3: `
      accreditamento adempimenti affidamento aggiudicazione
      agenzia_(immobiliare|di_comunicazione) allegati amministrazione
      ammortamenti analista appaltatore archiviazione area_manager
      assemblea_condominiale assicurato atti attestazione autocertificazione
      avanzamento avanzamento_lavori aziende back_office banca_dati bandi
      bilanci budgeting business business_plan caparra_confirmatoria capo_area
      capoufficio caposquadra carta_intestata centralino certificazioni
      cessione chiusura_(mese|trimestre|bilancio) clientela codice_appalti
      collaudi commerciale commerciali committenza compravendita compromesso
      concorrenza consulente consulenze contabile contrattazione contratti
      controllo_di_gestione convenzione coordinamento corrispondenza
      corso_(aziendale|ecm|antincendio) customer_care data_entry delega
      deleghe demo dichiarativi diffide dipendente direttivo dirigenza
      disciplinare distinta documentale e_commerce elaborati elaborato
      esecutivo fatturazioni fiscale follow_up formatore forniture fornitura
      franchising freelance funzionario graduatoria impiegati imprenditore
      inadempienza incarichi inquadramento inserzioni istruttoria lavorativa
      lavorativo lettera_di_incarico listino listini locazione logistica
      magazziniere manager mansione mansioni manutentore mediatore memorandum
      mercato_estero modulistica monitoraggio negoziazione
      nota_(spese|di_credito) notarile offerta_economica onboarding operatore
      operatori ordinativo organico organigramma outsourcing
      partner_commerciale perizie pianificazione
      piano_(industriale|marketing|di_lavoro) pratica_edilizia praticante
      praticantato presentazioni preventivazione procedure progettazione
      progettista programmatore proposta_commerciale protocollato prototipi
      provveditorato qualifica quietanza rappresentanza reclutamento referente
      reportistica requisiti revisore ricorsi riorganizzazione ritenuta
      roadmap scadenzario scheda_cliente segretaria segretario
      sicurezza_sul_lavoro sistemista socio sopralluoghi specifiche
      spedizioniere stagista stakeholder stato_avanzamento subappaltatore
      supervisione supervisore tabulati task team_leader telelavoro
      tempistiche testing timesheet tirocini titolari trattative trimestrale
      ufficio_(acquisti|personale) urbanistica utenza valutazione_rischi
      venditore verbali verifica_(ispettiva|fiscale) vertenza videoconferenza
      visure voltura workflow`,
    2: `
      gestione portale concorso selezione variante impresa strategia
      regolamento procedura conferenza legale stima`,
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
  },
};
