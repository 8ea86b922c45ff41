import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  generic: `
    abbonamento biglietti biglietto bolletta ingresso iscrizione lezione
    lezioni negozio quota tessera ticket noleggio`,
  currency: {
    USD: `dollari dollaro`,
    GBP: `sterlina sterline`,
    CHF: `fr fr_. franchetti franchi franchi_svizzeri franco`,
    EUR: `euretti eurini eurozzi`,
    INR: `rupie`,
    CAD: `dollari_canadesi`,
    AUD: `dollari_australiani`,
    SEK: `corone_svedesi`,
    NOK: `corone_norvegesi`,
    DKK: `corone_danesi`,
    CZK: `corone_ceche`,
    HUF: `fiorini`,
    TRY: `lire_turche`,
    ISK: `corone_islandesi`,
    RUB: `rubli`,
    UAH: `grivnie`,
    MAD: `dirham_marocchini`,
    EGP: `(lire|sterline)_egiziane`,
    RSD: `dinari_serbi`,
    RON: `lei_rumeni`,
    'SEK NOK DKK ISK CZK': `corone`,
    'KES TZS UGX': `scellini`,
  },
  cent: {
    any: `centesimi centesimo`,
  },
  each: `
    a_persona a_testa al_pezzo cad cadauna cadauno ciascuna ciascuno l_una
    l_uno ognuna ognuno`,
  per: `
    a_(notte|lezione|seduta|bottiglia)
    al_(litro|chilo|kg|metro|km|giorno|quintale|mq) all_(ora|etto) l_ora`,
  total: `
    a_/_r andata_e_ritorno complessivamente complessivi in_totale in_tutto
    iva_(cioe|quindi) la_mia_parte la_mia_quota per_un_totale totale totali
    uguale`,
  asideNext: `
    al_posto_di anziche costava costavano di_cui invece_(di|che) resto
    risparmiati risparmiato saldo_residuo scontat(o|a|i|e)_da sconto`,
  asidePrevious: `in_meno resto risparmiati sconto`,
  shared: `alla_romana divisa divisi diviso`,
  spend: {
    paid: `
      (dovuto|toccato)_(dare|lasciare|versare)
      (dovuto|toccato)_(pagare|sborsare|spendere) addebitat(o|a|i|e) addebito
      andati anticipati buttati buttato cacciato contribuito corrisposto
      costat(o|a|i|e) devolut(o|i) donat(o|i) droppato fatto_pagare ha_voluto
      investit(o|i) liquidat(o|a) mi_ha_preso mi_hanno_preso offerto pagando
      pagat(o|a|i|e) pago partiti prestat(o|i) rinnovat(o|a) saldat(o|a|i|e)
      satispayato sborsat(o|i) scalat(o|i) scucito se_ne_sono_andati
      sganciat(o|i) shoppato shottato si_e_pigliat(o|a) si_e_pres(o|a)
      si_e_trattenut(o|a) spendendo spes(o|i) spillato sputtanato trattenuti
      trattenuto twintato usciti versate volati`,
    bought: `
      (dovuto|toccato)_(comprare|ricomprare|cambiare) acquistat(o|a|i|e)
      comperat(o|a|i|e) comprat(o|a|i|e) noleggiat(o|a) ordinat(o|a|i|e)`,
    handed: `
      bonifico bookato dat(o|i) girat(o|i) inviat(o|i) lasciat(o|i)
      mandat(o|i) mess(o|i) prenotat(o|a) pres(o|a|i|e) regalat(o|i)
      ricaricat(o|a) ritirat(o|i) spedit(o|i) tolt(o|i) venut(o|a|i|e)
      versando versat(o|a|i)`,
    returned: `restituit(o|i|a) ridat(o|i)`,
  },
  give: `
    accreditato allungato anticipato bonificat(o|i) bonifico corrisposto
    dat(o|i) fatto_dono girat(o|i) infilato inviat(o|i) lasciat(o|i) liquidato
    mandat(o|i) mess(o|i) pagamento pagat(o|a|i|e) pago passat(o|i)
    prestat(o|i) regalat(o|i) reso restituit(o|i) restituita ridat(o|i)
    saldat(o|a) scucito sganciat(o|i) spedit(o|i) versat(o|a|i)`,
  repay: `restituit(o|i|a) ridat(o|i) saldat(o|a)`,
  arrival: `ricevut(o|a|i|e)`,
  toMe: {
    before: `
      ci_ha ci_hanno m_ha m_hanno mi_a mi_anno mi_e_stat(o|a) mi_ha mi_hanno
      mi_sono_stati`,
  },
  receive: {
    surely: `
      (mi_ha|mi_hanno)_(restituito|ridato|reso)
      (sono|siamo)_stat(o|a|i|e)_pagat(o|a|i|e) accreditat(o|a|i|e) accredito
      caparra_restituita cauzione_restituita cedut(o|a|i|e) dato_via
      entrat(i|e) ereditato fatta_prestare fatto_di_incasso fatto_prestare
      fruttato guadagnat(o|i) incassat(o|a|i|e) incasso mi_ha_liquidato
      percepito piazzato portato_a_casa preso_in_prestito racimolato
      riaccreditat(o|i) ricavat(o|i) ricevut(o|i|e) rimborsat(o|a|i|e)
      riscoss(o|a|i) rivenduto stornato tirato_su vendut(o|a|i|e)`,
    perhaps: `
      arrivat(o|a|i|e) entrata entrato recuperat(o|i) tornati trovat(o|i)
      vint(o|i)`,
  },
  transfer: {
    move: `
      cambiat(i) girat(o|i) mess(o|i)_via passat(i) spostat(o|i) trasferimento
      trasferit(o|i) travasato`,
    internal: `
      (tra|fra)_i_miei_conti accantonat(o|i) da_un_conto_all_altro giroconto
      mess(o|i)_da_parte`,
    withdraw: `
      (al|dal)_bancomat a_prelevare postamat prelevamento prelevat(o|i)
      prelievo ritirat(o|i) ritirato_contanti ritiro_contanti`,
    deposit: `
      alimentato caricat(o|i) depositat(o|i) ricarica ricaricat(o|a)
      rimpinguato versamento versat(o|i)`,
  },
  dispenser: `bancomat`,
  wallet: {
    account: `
      banca c_/_c cc cointestato conto conto_cointestato conto_corrente
      conto_principale quello_(cointestato|personale|aziendale) sportello`,
    savings: `
      buoni_postali conto_arancio conto_deposito conto_risparmio deposito
      fondo_emergenz(a|e) gruzzolo libretto quello_deposito risparmi risparmio
      salvadanaio terzo_pilastro`,
    card: `bancomat carta carta_di_credito carta_di_debito prepagata`,
    cash: `
      borsellino cassa contante contanti liquidi portafogli portafoglio
      portamonete tasca`,
  },
  owed: {
    out: `
      aspetta_ancora_da_me aspetta_da_me aspettano_da_me avanza_da_me
      bonificare da_bonificare da_corrispondere da_dare da_pagare
      da_restituire da_ridare da_saldare da_versare debiti debito
      devo_(dare|ridare|restituire|rendere)
      devo_ancora_(dare|ridare|restituire|rendere) dobbiamo_dare gli_devo
      le_devo mi_tocca_pagare pagare ridare saldare versare`,
    in: `
      avanzo ci_deve ci_devono da_incassare da_ricevere da_riscuotere
      deve_(darmi|ridarmi|restituirmi|pagarmi)
      deve_ancora_(darmi|pagarmi|ridarmi)
      devono_(darmi|ridarmi|pagarmi|rimborsarmi) mi_deve mi_devono mi_spetta
      mi_spettano`,
    either: `
      arretrata attendo in_attesa in_sospeso insolut(o|a) non_ancora scade
      scadenza scadut(o|a)`,
  },
  unspent: {
    surely: `
      (lo|la|li|le)_(voglio|vorrei|affittano)
      (non|nn)_(lo|la|li|le)_(prendo|compro) (non|nn)_ho_(soldi|i_soldi)
      abbiamo_chiesto ai_miei_tempi
      aspetto_(i_saldi|il_black_friday|lo_sconto) aspetto_conferma aumenta
      aumentat(o|a)_a aumentera aumento avrei_pagato avrei_speso che_mi_piace
      chiederebbe(|ro) chiedevano chiedono chiesti ci_devo_pensare ci_penso
      ci_vogliono ci_vorrebbero costa costano costava costavano costera
      costerebbe costerebbero da_comprare da_prendere da_valutare da_vedere
      figurati giusto_per_(sapere|saperlo) gli_ho_chiesto ho_chiesto
      in_vendita in_vetrina jackpot la_fanno la_mettono lasciat(o|a|i|e)_li
      le_ho_chiesto li_fanno lo_fanno lo_mettono me_lo_sogno mi_restano
      mi_servirebbero mi_servono montepremi nel_carrello non_me_l(o|a)_posso
      parte_da partono_da passa_a passera_a per_confrontarl(o|a) per_poco_non
      prezzi proposto quasi_comprato rifiutat(o|a)_di_pagare
      saldo_(del_conto|attuale|disponibile) se_accetta se_avessi servirebbero
      si_aggira solo_guardato stanno_a stavo_per sul_conto_ho sul_volantino
      troppi_soldi troppo_car(o|a|i|e) vale valgono valutat(o|a) vendono
      verrebbe verrebbero viene_sui volevano vorrebbe(|ro)`,
    perhaps: `
      adocchiato aspetto budget chiede comprare dice dicono in_offerta listino
      lordi magari notato prezzo propone salvato sta_a un_giorno viene
      vist(o|a|i|e) vuole`,
  },
  money: {
    2: `
      accantonare acconto budget caparra cauzione conti da_parte_(per|x)
      debiti denaro fatturato giroconto importo mancia mettere_via
      money_transfer moneygram pagamenti pagamento prestito quota rimessa
      risparmiare saldo soldi spese western_union`,
  },
  bill: `
    abbonamento affitto assicurazione bolletta bollette bollettino bollo
    canone cartella condominio conguaglio consorzio_di_bonifica contributi
    f_24 imposta imu mutuo polizza rata rate retta tari tassa tasse utenze`,
  loan: `
    fatta_prestare fatto_prestare preso_in_prestito prestat(o|i) prestito`,
  offer: `mandato_da offert(a|e|o) offre offrono prev propone propost(o|a) prospettato`,
  payer: `
    acquirente agenzia allievo azienda capo cliente clienti commerciante
    committente comune cooperativa datore ditta editore inquilina inquilino
    padrone paziente principale proprietario provincia regione signora societa
    studio_legale titolare`,
  take: `pres(o|i) ritirat(o|i) tirato_fuori tolt(o|i)`,
  banknote: {
    20: `ventello ventino`,
    50: `cinquantino cinquantone`,
    100: `centone`,
  },
};
