import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  currency: {
    USD: `dollaro dollari`,
    GBP: `sterlina sterline`,
    CHF: `franco franchi franchi_svizzeri`,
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
    la_mia_quota`,
  asideNext: `
    invece_(di|che) anziche al_posto_di scontat(o|a|i|e)_da sconto risparmiato
    risparmiati resto costava costavano di_cui listino saldo_residuo`,
  asidePrevious: `sconto resto risparmiati in_meno`,
  shared: `diviso divisi divisa alla_romana`,
  spend: {
    paid: `
      pagat(o|a|i|e) spes(o|i) costat(o|a|i|e) sborsat(o|i) sganciat(o|i)
      saldat(o|a|i|e) addebitat(o|a|i|e) addebito scalat(o|i) corrisposto
      rinnovat(o|a) donat(o|i) offerto prestat(o|i) si_e_pres(o|a) mi_ha_preso
      mi_hanno_preso ha_voluto cacciato partiti volati buttati investit(o|i)
      anticipati trattenuti`,
    bought: `
      comprat(o|a|i|e) acquistat(o|a|i|e) ordinat(o|a|i|e) noleggiat(o|a)`,
    handed: `
      dat(o|i) mandat(o|i) mess(o|i) pres(o|a|i|e) lasciat(o|i) regalat(o|i)
      versat(o|a|i) versando inviat(o|i) girat(o|i) bonifico ricaricat(o|a)
      prenotat(o|a) restituit(o|i) ridat(o|i) venut(o|a|i|e) ritirat(o|i)`,
  },
  give: `
    pagat(o|a|i|e) dat(o|i) mandat(o|i) regalat(o|i) versat(o|a|i) inviat(o|i)
    girat(o|i) restituit(o|i) ridat(o|i) prestat(o|i) saldat(o|a) lasciat(o|i)
    bonificat(o|i) bonifico corrisposto allungato reso`,
  toMe: {
    before: `mi_ha mi_hanno ci_ha ci_hanno m_ha mi_e_stat(o|a) mi_sono_stati`,
  },
  receive: {
    surely: `
      ricevut(o|i|e) incassat(o|a|i|e) incasso guadagnat(o|i) vendut(o|a|i|e)
      rimborsat(o|a|i|e) accreditat(o|a|i|e) accredito riscoss(o|a|i)
      percepito ereditato entrat(i|e)`,
    perhaps: `
      arrivat(o|a|i|e) vint(o|i) trovat(o|i) entrato entrata recuperat(o|i)
      tornati`,
  },
  transfer: {
    move: `
      spostat(o|i) trasferit(o|i) trasferimento giroconto girat(o|i) passat(i)
      accantonat(o|i) mess(o|i)_(da_parte|via) travasato cambiat(i)`,
    withdraw: `prelevat(o|i) prelievo prelevamento`,
    deposit: `
      versat(o|i) versamento depositat(o|i) ricaricat(o|a) ricarica
      caricat(o|i)`,
  },
  wallet: {
    account: `conto conto_corrente banca cc c_/_c sportello`,
    savings: `
      risparmi risparmio libretto salvadanaio conto_deposito deposito
      fondo_emergenz(a|e) gruzzolo buoni_postali`,
    card: `carta carta_di_credito carta_di_debito bancomat prepagata`,
    cash: `contanti contante portafoglio portafogli liquidi cassa`,
  },
  owed: {
    out: `
      pagare da_pagare da_versare versare saldare da_saldare ridare
      devo_(dare|ridare|restituire|rendere) debito gli_devo le_devo`,
    in: `
      mi_deve mi_devono ci_deve ci_devono da_incassare da_ricevere avanzo
      da_riscuotere`,
    either: `
      in_attesa aspetto_(il|un|ancora|i) attendo insolut(o|a) in_sospeso
      scadut(o|a) scade scadenza non_ancora arretrata`,
  },
  unspent: {
    surely: `
      costa costano costerebbe costerebbero costera verrebbe vale valgono
      ci_penso in_vetrina troppo_car(o|a|i|e) da_comprare prezzi chiedono
      vendono valutat(o|a) se_avessi jackpot montepremi`,
    perhaps: `
      vist(o|a|i|e) notato adocchiato in_offerta prezzo viene comprare aspetto
      budget chiede vuole sta`,
  },
  money: {
    2: `
      soldi denaro pagamento spese budget fatturato risparmiare accantonare
      da_parte mettere_via debiti prestito acconto caparra importo quota`,
  },
  bill: `
    bolletta bollette bollettino affitto mutuo rata rate tassa tasse imposta
    assicurazione bollo canone tari imu condominio retta f_24 utenze polizza
    cartella`,
  payer: `
    cliente clienti committente inquilino inquilina azienda ditta datore
    acquirente`,
  client: `cliente committente sig signor signora ditta`,
  paperwork: {
    quote: `
      preventivo preventivi preventivato compenso offerta_commerciale
      quotazione`,
    invoice: `fattura fatture fatt parcella notula proforma`,
  },
  dealing: `
    riunione call incontro sopralluogo contratto progetto presentazione
    consegnare mandare inviare bozza sito logo lavoro`,
  income: {
    salary: `
      stipendio busta_paga paga salario tredicesima quattordicesima tfr
      liquidazione cedolino mensilita`,
    bonus: `premio_(di_produzione|produzione|aziendale) provvigion(e|i) bonus`,
    tips: `mance`,
    pension: `
      pensione assegno_unico assegni_familiari naspi disoccupazione sussidio
      arretrati indennita accompagnamento invalidita cassa_integrazione
      reversibilita bonus_(nido|bebe)`,
    refund: `
      rimborso rimborsi rimborsat(o|a|i|e) reso cashback risarcimento storno
      indennizzo conguaglio_a_credito`,
    sales: `vendut(o|a|i|e) vendita`,
    interest: `interessi cedola cedole`,
    dividends: `dividendo dividendi`,
    investments: `btp plusvalenza inquilino inquilina rendita`,
    work: `incasso incassat(o|a|i|e) guadagnat(o|i) diritti_d_autore`,
    gifts: `eredita`,
    other: `vincita borsa_di_studio`,
  },
};
