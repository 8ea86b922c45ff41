import type {Vocabulary} from '../vocabulary';

export const GRAMMAR: Vocabulary = {
  stop: `
    il lo la i gli le l un uno una di a da in con su per tra fra del dello
    della dei degli delle dell al allo alla ai agli alle all dal dallo dalla
    dai dagli dalle dall nel nello nella nei negli nelle nell sul sullo sulla
    sui sugli sulle sull col coi e ed o ma pero che chi cui non mi ti si ci vi
    ne me te se io tu lui lei noi voi loro mio mia miei mie tuo tua suo sua
    suoi sue nostro nostra nostri nostre questo questa questi queste quest
    quello quella quelli quelle quel quei quell ho hai ha abbiamo avete hanno
    sono siamo siete era ero erano eravamo essere avere stato stata stati
    state sto sta stanno stiamo c d ce come dove quando perche xche mentre
    anche ancora gia piu meno molto molta molti molte tanto tanta tanti tante
    poco poca pochi poche po tutto tutta tutti tutte ogni altro altra altri
    altre poi dopo prima sempre mai solo qui qua li sopra sotto dentro fuori
    senza verso circa quasi cosi proprio pure ad x nn cmq sia fa fare faccio
    fatto fatta fatti fatte qualche qualcosa qualcuno nessuno nulla niente
    stesso stessa via ormai appena subito insieme durante contro presso oppure
    invece quindi finche davvero troppo abbastanza puo posso deve devo va
    vanno viene`,
  filler: `
    allora ehm uhm mah beh be dunque cioe insomma praticamente vabbe vabbeh
    niente ecco aspetta segna segnami scrivi metti_che coso cosa cose roba
    robe faccenda questione vediamo come_si_chiama come_sopra come_prima
    solito solita forse chissa varie eventuali ciao pronto prova tipo comunque
    va_bene si no idem non_so non_lo_so lascia_stare lascia_perdere un_attimo
    un_momento mo dai bah eccetera vedremo senti guarda diciamo affare
    cosi_cosi mi_senti funziona sta_registrando si_sente`,
  self: `
    io mi me mio mia miei mie noi ci nostro nostra nostri nostre ho abbiamo
    siamo`,
  possessive: `mio mia miei mie nostro nostra suo sua proprio`,
  article: {
    definite: `il lo la i gli le l`,
    indefinite: `un uno una`,
  },
  copula: `sono sta stanno si_trova si_trovano era erano e_di`,
  auxiliary: `
    ho hai ha abbiamo avete hanno sono siamo e avevo aveva stato stata stati
    state mi_ha mi_hanno ci_ha ci_hanno`,
  negation: `
    non nn mai senza nessun nessuna neanche nemmeno mica non_ancora ancora_no`,
  and: `e ed piu`,
  of: `di d del dello della dei degli delle dell`,
  from: `da dal dallo dalla dai dagli dalle dall`,
  to: `a al allo alla ai agli alle all ad verso`,
  in: `in nel nello nella nei negli nelle nell`,
  for: `per x`,
  with: `con col coi`,
  at: `a da`,
  on: `il l su sul sullo sulla sui sulle sull`,
  place: `
    in nel nello nella nei nelle nell sotto sopra dietro dentro accanto vicino
    al alla sul sulla`,
  about: `
    circa quasi solo appena almeno ben altri altre gia ancora anche finalmente
    poi pure proprio sui oltre piu_di tipo soltanto si_e_no sempre`,
  tense: {
    past: `
      fatto fatta preso presa presi prese messo messi speso spesi visto vista
      corso_per detto letto_un letto_il scritto chiesto perso vinto rotto
      chiuso chiusa aperto deciso offerto riscosso corrisposto nato nata morto
      morta rimasto rimasta successo sceso scesa smesso discusso percorso
      trascorso conosciuto pianto riso_tanto era ero erano eravamo fu stato
      stata stati state ho_corso abbiamo_corso ho_letto ho_riso dato dati
      andata andati andate uscita_con tornata arrivata arrivati arrivate
      venuta venuti pagata pagati pagate comprata comprati comprate finita
      rivisto raggiunto risolto raccolto dipinto`,
    future: `
      devo deve dobbiamo devono dovro dovra bisogna va vanno andro andra saro
      avro avra faro fara verra ci_sara prenotato prenotata fissato fissata
      spostato_a spostata_a rimandato rimandata programmato programmata
      previsto prevista andiamo parto partiamo viene vengono inizia inizio
      comincia ricordami non_vedo_l_ora tornero tornera iniziera arrivera
      tengo ricomincio torno vado ho_appuntamento`,
    none: `
      sabato minuto marito vestito gelato mercato aiuto saluto appetito
      partito dito sito prato lato subito tessuto istituto contributo debito
      credito deposito proposito prestito gratuito risultato certificato
      campionato comitato fatturato avvocato privato significato palato
      passato_di invito infinito preferito delicato complicato ottovolante
      zero numero pensiero sentiero cimitero pugilato rogito dottorato
      tutorato consolato sindacato patronato volontariato bucato impiegato
      delegato allegato attestato comunicato estratto quesito circuito
      transito udito prurito gomito vomito battito fiato iodato cognato
      fidanzato neonato invitato soldato magistrato artigianato apprendistato
      affettato frullato macinato cioccolato`,
  },
  modal: `
    devo deve dobbiamo devono dovro dovra dovrei dovrebbe dovrebbero bisogna
    va vanno andra saranno verra verranno aspetto`,
  beforeCents: `e`,
  between: `tra fra`,
  correction: {
    surely: `
      anzi no_scusa no_aspetta no_anzi anzi_no volevo_dire pardon scusa
      mi_correggo`,
    perhaps: `no cioe`,
  },
  thirdPerson: `ha hanno`,
  contrast: `ma pero invece`,
};
