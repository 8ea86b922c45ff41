import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  currency: {
    USD: `dollaro dollari`,
    GBP: `sterlina sterline`,
    CHF: `franco franchi franchi_svizzeri fr_.`,
    EUR: `eurini euretti`,
    INR: `rupie`,
    CAD: `dollari_canadesi`,
    AUD: `dollari_australiani`,
    SEK: `corone_svedesi`,
    NOK: `corone_norvegesi`,
    DKK: `corone_danesi`,
    CZK: `corone_ceche`,
    HUF: `fiorini`,
    TRY: `lire_turche`,
  },
  cent: {
    any: `centesimo centesimi`,
  },
  each: `
    l_uno l_una ciascuno ciascuna cadauno cadauna cad a_testa a_persona
    al_pezzo ognuno ognuna`,
  per: `
    al_(litro|chilo|kg|metro|km|giorno|quintale|mq) all_(ora|etto) l_ora
    a_(notte|lezione|seduta|bottiglia)`,
  total: `
    totale in_tutto in_totale complessivi complessivamente la_mia_parte
    la_mia_quota totali andata_e_ritorno a_/_r`,
  asideNext: `
    invece_(di|che) anziche al_posto_di scontat(o|a|i|e)_da sconto risparmiato
    risparmiati resto costava costavano di_cui saldo_residuo`,
  asidePrevious: `sconto resto risparmiati in_meno`,
  shared: `diviso divisi divisa alla_romana`,
  spend: {
    paid: `
      pagat(o|a|i|e) spes(o|i) costat(o|a|i|e) sborsat(o|i) sganciat(o|i)
      saldat(o|a|i|e) addebitat(o|a|i|e) addebito scalat(o|i) corrisposto
      rinnovat(o|a) donat(o|i) offerto prestat(o|i) si_e_pres(o|a) mi_ha_preso
      mi_hanno_preso ha_voluto cacciato partiti volati buttati investit(o|i)
      anticipati trattenuti versat(a|e) liquidat(o|a) scucito sputtanato
      andati se_ne_sono_andati spillato usciti pago shoppato shottato droppato
      contribuito si_e_pigliat(o|a)
      (dovuto|toccato)_(pagare|sborsare|spendere) spendendo pagando buttato`,
    bought: `
      comprat(o|a|i|e) acquistat(o|a|i|e) ordinat(o|a|i|e) noleggiat(o|a)
      (dovuto|toccato)_(comprare|ricomprare|cambiare) comperat(o|a|i|e)`,
    handed: `
      dat(o|i) mandat(o|i) mess(o|i) pres(o|a|i|e) lasciat(o|i) regalat(o|i)
      versat(o|a|i) versando inviat(o|i) girat(o|i) bonifico ricaricat(o|a)
      prenotat(o|a) restituit(o|i) venut(o|a|i|e) ritirat(o|i) spedit(o|i)
      tolt(o|i) bookato`,
    returned: `restituit(o|i|a) ridat(o|i)`,
  },
  give: `
    pagat(o|a|i|e) dat(o|i) mandat(o|i) regalat(o|i) versat(o|a|i) inviat(o|i)
    girat(o|i) restituit(o|i) ridat(o|i) prestat(o|i) saldat(o|a) lasciat(o|i)
    bonificat(o|i) bonifico corrisposto allungato reso sganciat(o|i) mess(o|i)
    passat(o|i) infilato accreditato liquidato scucito anticipato spedit(o|i)
    pagamento pago restituita`,
  toMe: {
    before: `mi_ha mi_hanno ci_ha ci_hanno m_ha mi_e_stat(o|a) mi_sono_stati`,
  },
  receive: {
    surely: `
      ricevut(o|i|e) incassat(o|a|i|e) incasso guadagnat(o|i) vendut(o|a|i|e)
      rimborsat(o|a|i|e) accreditat(o|a|i|e) accredito riscoss(o|a|i)
      percepito ereditato entrat(i|e)
      (mi_ha|mi_hanno)_(restituito|ridato|reso) stornato fruttato
      portato_a_casa dato_via piazzato rivenduto ricavat(o|i) racimolato
      tirato_su fatto_di_incasso cedut(o|a|i|e) preso_in_prestito
      fatto_prestare riaccreditat(o|i) caparra_restituita cauzione_restituita
      mi_ha_liquidato`,
    perhaps: `
      arrivat(o|a|i|e) vint(o|i) trovat(o|i) entrato entrata recuperat(o|i)
      tornati`,
  },
  transfer: {
    move: `
      spostat(o|i) trasferit(o|i) trasferimento giroconto girat(o|i) passat(i)
      accantonat(o|i) mess(o|i)_(da_parte|via) travasato cambiat(i)`,
    withdraw: `
      prelevat(o|i) prelievo prelevamento ritiro_contanti postamat
      ritirato_contanti ritirat(o|i)`,
    deposit: `
      versat(o|i) versamento depositat(o|i) ricaricat(o|a) ricarica
      caricat(o|i) alimentato rimpinguato`,
  },
  wallet: {
    account: `
      conto conto_corrente banca cc c_/_c sportello cointestato
      conto_cointestato`,
    savings: `
      risparmi risparmio libretto salvadanaio conto_deposito deposito
      fondo_emergenz(a|e) gruzzolo buoni_postali`,
    card: `carta carta_di_credito carta_di_debito bancomat prepagata`,
    cash: `
      contanti contante portafoglio portafogli liquidi cassa borsellino
      portamonete tasca`,
  },
  owed: {
    out: `
      pagare da_pagare da_versare versare saldare da_saldare ridare
      devo_(dare|ridare|restituire|rendere) debito gli_devo le_devo debiti
      devo_ancora_(dare|ridare|restituire|rendere) dobbiamo_dare da_dare
      da_restituire da_ridare mi_tocca_pagare bonificare da_bonificare
      aspettano_da_me aspetta_da_me da_corrispondere aspetta_ancora_da_me`,
    in: `
      mi_deve mi_devono ci_deve ci_devono da_incassare da_ricevere avanzo
      da_riscuotere deve_(darmi|ridarmi|restituirmi|pagarmi)
      devono_(darmi|ridarmi|pagarmi|rimborsarmi)
      deve_ancora_(darmi|pagarmi|ridarmi)`,
    either: `
      in_attesa attendo insolut(o|a) in_sospeso scadut(o|a) scade scadenza
      non_ancora arretrata`,
  },
  unspent: {
    surely: `
      costa costano costerebbe costerebbero costera verrebbe vale valgono
      ci_penso in_vetrina troppo_car(o|a|i|e) da_comprare prezzi chiedono
      vendono valutat(o|a) se_avessi jackpot montepremi chiedevano costava
      costavano volevano solo_guardato stanno_a lo_fanno la_fanno li_fanno
      lo_mettono la_mettono viene_sui si_aggira parte_da partono_da ho_chiesto
      abbiamo_chiesto che_mi_piace in_vendita me_lo_sogno non_me_l(o|a)_posso
      se_accetta proposto ci_vogliono ci_vorrebbero gli_ho_chiesto
      le_ho_chiesto aumento saldo_(del_conto|attuale|disponibile) sul_conto_ho
      mi_restano stavo_per quasi_comprato per_poco_non avrei_speso
      avrei_pagato chiesti aspetto_conferma`,
    perhaps: `
      vist(o|a|i|e) notato adocchiato in_offerta prezzo viene comprare aspetto
      budget chiede vuole sta_a magari un_giorno listino`,
  },
  money: {
    2: `
      soldi denaro pagamento spese budget fatturato risparmiare accantonare
      mettere_via debiti prestito acconto caparra importo quota western_union
      moneygram money_transfer rimessa mancia da_parte_(per|x) cauzione saldo
      pagamenti conti`,
  },
  bill: `
    bolletta bollette bollettino affitto mutuo rata rate tassa tasse imposta
    assicurazione bollo canone tari imu condominio retta f_24 utenze polizza
    cartella contributi consorzio_di_bonifica conguaglio abbonamento`,
  payer: `
    cliente clienti committente inquilino inquilina azienda ditta datore
    acquirente agenzia commerciante studio_legale paziente allievo cooperativa
    comune editore societa signora proprietario padrone principale titolare
    capo provincia regione`,
  client: `cliente committente sig signor signora ditta`,
  paperwork: {
    quote: `
      preventivo preventivi preventivato compenso offerta_commerciale
      quotazione stima stimato offerta_(per|a|al|alla|da)_(cliente|lavoro)
      tariffa ho_detto_che_(ci_vogliono|viene|costa|sono) quote
      offerta_del_fornitore proposta collab aspetto_conferma chiesti`,
    invoice: `fattura fatture fatt parcella notula proforma fatturati`,
  },
  dealing: `
    riunione call incontro sopralluogo contratto progetto presentazione
    consegnare mandare inviare bozza sito logo lavoro acconto anticipo`,
  income: {
    salary: `
      stipendio busta_paga paga salario tredicesima quattordicesima tfr
      liquidazione cedolino mensilita borsa_di_dottorato assegno_di_ricerca
      retribuzione netto_in_busta emolumenti`,
    bonus: `premio_(di_produzione|produzione|aziendale) bonus`,
    tips: `mance`,
    pension: `
      pensione assegno_unico assegni_familiari naspi disoccupazione sussidio
      arretrati indennita accompagnamento invalidita cassa_integrazione
      reversibilita bonus_(nido|bebe) invalidita_civile maternita
      assegno_familiare congedo bonus_mamme`,
    refund: `
      rimborso rimborsi rimborsat(o|a|i|e) reso cashback risarcimento storno
      indennizzo conguaglio_a_credito
      (mi_ha|mi_hanno)_(restituito|ridato|reso) stornato riaccreditat(o|i)
      caparra_restituita cauzione_restituita mi_ha_liquidato`,
    sales: `
      vendut(o|a|i|e) vendita dato_via piazzato rivenduto ricavat(o|i)
      cedut(o|a|i|e)`,
    interest: `interessi cedola cedole`,
    dividends: `dividendo dividendi`,
    investments: `
      btp plusvalenza inquilino inquilina rendita gse buono_postale
      buoni_postali buono_fruttifero
      affitto_(del_monolocale|incassato|ricevuto) canone_di_locazione
      obbligazioni gain plusvalenze interessi_maturati`,
    work: `
      incasso incassat(o|a|i|e) guadagnat(o|i) diritti_d_autore
      saldo_(lavori|fattura) in_nero provvigion(e|i) tutorato`,
    gifts: `eredita paghetta mancetta`,
    other: `vincita borsa_di_studio alimenti assegno_di_mantenimento`,
  },
  take: `pres(o|i) ritirat(o|i) tirato_fuori tolt(o|i)`,
  plain: `pensione_(del|per_il)_(cane|gatto)`,
  expense: {
    pets: `pensione_(del|per_il)_(cane|gatto)`,
  },
  banknote: {
    50: `cinquantino cinquantone`,
    100: `centone`,
    20: `ventino ventello`,
  },
  tense: {
    past: `fatti fatte spendendo`,
  },
};
