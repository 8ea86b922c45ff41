import type {Vocabulary} from '../vocabulary';

export const GRAMMAR: Vocabulary = {
  stop: `
    a abbastanza abbiamo ad adesso agli ai al all alla alle allo altra altre
    altri altro anche ancora appena avere avete c ce che chi ci circa cmq coi
    col come con contro cosi cui d da dagli dai dal dall dalla dalle dallo
    davvero degli dei del dell della delle dello dentro deve devo di dopo dove
    durante e ed era erano eravamo ero essere fa faccio fare fatta fatte fatti
    fatto finche fra fuori gia gli ha hai hanno ho i il in insieme invece io l
    la le lei li lo loro lui ma mai mattina mattino me meno mentre mezzanotte
    mezzogiorno mi mia mie miei mio molta molte molti molto ne negli nei nel
    nell nella nelle nello nessuno niente nn noi non nostra nostre nostri
    nostro notte nulla o ogni oppure ormai per perche pero piu po poca poche
    pochi poco poi pomeriggio posso presso presto prima proprio puo pure qua
    qualche qualcosa qualcuno quando quasi quei quel quell quella quelle
    quelli quello quest questa queste questi questo qui quindi se sempre senza
    sera si sia siamo siete solo sono sopra sotto sta stanno stata state stati
    stato stessa stesso stiamo sto su sua subito sue sugli sui sul sull sulla
    sulle sullo suo suoi tanta tante tanti tanto tardi te tempo ti tra troppo
    tu tua tuo tutta tutte tutti tutto un una uno va vanno verso vi via viene
    voi volta x xche`,
  filler: `
    affare allora aspetta bah be beh chissa ciao cioe come_prima
    come_si_chiama come_sopra comunque cosa cose cosi_cosi coso dai diciamo
    dunque eccetera ecco ehm eventuali faccenda forse funziona guarda idem
    insomma lascia_perdere lascia_stare mah metti_che mi_senti mo niente no
    non_lo_so non_so praticamente pronto prova questione roba robe scrivi
    segna segnami senti si si_sente solita solito sta_registrando tipo uhm
    un_attimo un_momento va_bene vabbe vabbeh varie vediamo vedremo`,
  self: `
    abbiamo ci ho io me mi mia mie miei mio noi nostra nostre nostri nostro
    siamo`,
  possessive: `mia mie miei mio nostra nostro proprio sua suo`,
  article: {
    definite: `gli i il l la le lo`,
    indefinite: `un una uno`,
  },
  copula: `e_di era erano si_trova si_trovano sono sta stanno`,
  auxiliary: `
    abbiamo avete aveva avevo ci_ha ci_hanno e ha hai hanno ho mi_ha mi_hanno
    siamo sono stata state stati stato`,
  negation: `
    ancora_no mai mica neanche nemmeno nessun nessuna nn non non_ancora senza`,
  and: `e ed piu`,
  of: `d degli dei del dell della delle dello di`,
  from: `da dagli dai dal dall dalla dalle dallo`,
  to: `a ad agli ai al all alla alle allo verso`,
  in: `in negli nei nel nell nella nelle nello`,
  for: `per x`,
  with: `coi col con`,
  at: `a da`,
  on: `il l su sui sul sull sulla sulle sullo`,
  place: `
    accanto al alla dentro dietro in nei nel nell nella nelle nello sopra
    sotto sul sulla vicino`,
  about: `
    almeno altre altri anche ancora appena ben circa finalmente gia oltre
    piu_di poi proprio pure quasi sempre si_e_no solo soltanto sui tipo`,
  tense: {
    past: `
      abbiamo_corso andata andate andati aperto arrivata arrivate arrivati
      chiesto chiusa chiuso comprata comprate comprati conosciuto corrisposto
      corso_per dati dato deciso detto dipinto discusso era erano eravamo ero
      fatta fatte fatti fatto finita fu ho_corso ho_letto ho_riso letto_il
      letto_un messi messo morta morto nata nato offerto pagata pagate pagati
      percorso perso pianto presa prese presi preso raccolto raggiunto rimasta
      rimasto riscosso riso_tanto risolto rivisto rotto scesa sceso scritto
      smesso spendendo spesi speso stata state stati stato successo tornata
      trascorso uscita_con venuta venuti vinto vista visto`,
    future: `
      andiamo andra andro arriva arrivano arrivera avra avro bisogna ci_sara
      comincia cominciamo deve devo devono dobbiamo dovra dovro fara faro
      firmo fissata fissato ho_appuntamento inizia iniziamo iniziera inizio
      mi_aspetta mi_tocca non_vedo_l_ora partiamo parto prenotata prenotato
      prevista previsto programmata programmato ricomincio ricordami rimandata
      rimandato saro si_parte spostata_a spostato_a tengo tornera tornero
      torno va vado vanno vedo vengono verra viene`,
    none: `
      affettato aiuto allegato appetito apprendistato artigianato attestato
      avvocato battito bucato campionato certificato cimitero cioccolato
      circuito cognato comitato complicato comunicato consolato contributo
      credito debito delegato delicato deposito dito dottorato estratto
      fatturato fiato fidanzato frullato gelato gomito gratuito impiegato
      infinito invitato invito iodato istituto lato macinato magistrato marito
      mercato minuto neonato numero ottovolante palato partito passato_di
      patronato pensiero prato preferito prestito privato proposito prurito
      pugilato quesito risultato rogito sabato saluto sentiero significato
      sindacato sito soldato subito tessuto transito tutorato udito vestito
      volontariato vomito zero`,
  },
  modal: `
    andra aspettando aspetto bisogna deve devo devono dobbiamo dovra dovrebbe
    dovrebbero dovrei dovro saranno va vanno verra verranno`,
  between: `fra tra`,
  correction: {
    surely: `
      anzi anzi_no mi_correggo no_anzi no_aspetta no_scusa pardon scusa
      volevo_dire`,
    perhaps: `cioe no`,
  },
  thirdPerson: `ha hanno`,
  contrast: `invece ma pero`,
  supposing: `qualora se`,
};
