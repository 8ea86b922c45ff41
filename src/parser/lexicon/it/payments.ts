import type {Vocabulary} from '../vocabulary';

export const PAYMENTS: Vocabulary = {
  generic: `
    abbonamento biglietti biglietto bolletta ingresso iscrizione lezione
    lezioni negozio quota tessera ticket noleggio`,
  currency: {
    USD: `dollari dollaro`,
    GBP: `sterlina sterline`,
    CHF: `fr_. franchi franchi_svizzeri franco`,
    EUR: `euretti eurini`,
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
    la_mia_parte la_mia_quota totale totali`,
  asideNext: `
    al_posto_di anziche costava costavano di_cui invece_(di|che) resto
    risparmiati risparmiato saldo_residuo scontat(o|a|i|e)_da sconto`,
  asidePrevious: `in_meno resto risparmiati sconto`,
  shared: `alla_romana divisa divisi diviso`,
  spend: {
    paid: `
      (dovuto|toccato)_(pagare|sborsare|spendere) addebitat(o|a|i|e) addebito
      andati anticipati buttati buttato cacciato contribuito corrisposto
      costat(o|a|i|e) donat(o|i) droppato ha_voluto investit(o|i)
      liquidat(o|a) mi_ha_preso mi_hanno_preso offerto pagando pagat(o|a|i|e)
      pago partiti prestat(o|i) rinnovat(o|a) saldat(o|a|i|e) sborsat(o|i)
      scalat(o|i) scucito se_ne_sono_andati sganciat(o|i) shoppato shottato
      si_e_pigliat(o|a) si_e_pres(o|a) spendendo spes(o|i) spillato sputtanato
      trattenuti usciti versate volati`,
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
    dat(o|i) girat(o|i) infilato inviat(o|i) lasciat(o|i) liquidato
    mandat(o|i) mess(o|i) pagamento pagat(o|a|i|e) pago passat(o|i)
    prestat(o|i) regalat(o|i) reso restituit(o|i) restituita ridat(o|i)
    saldat(o|a) scucito sganciat(o|i) spedit(o|i) versat(o|a|i)`,
  toMe: {
    before: `ci_ha ci_hanno m_ha mi_e_stat(o|a) mi_ha mi_hanno mi_sono_stati`,
  },
  receive: {
    surely: `
      (mi_ha|mi_hanno)_(restituito|ridato|reso) accreditat(o|a|i|e) accredito
      caparra_restituita cauzione_restituita cedut(o|a|i|e) dato_via
      entrat(i|e) ereditato fatto_di_incasso fatto_prestare fruttato
      guadagnat(o|i) incassat(o|a|i|e) incasso mi_ha_liquidato percepito
      piazzato portato_a_casa preso_in_prestito racimolato riaccreditat(o|i)
      ricavat(o|i) ricevut(o|i|e) rimborsat(o|a|i|e) riscoss(o|a|i) rivenduto
      stornato tirato_su vendut(o|a|i|e)`,
    perhaps: `
      arrivat(o|a|i|e) entrata entrato recuperat(o|i) tornati trovat(o|i)
      vint(o|i)`,
  },
  transfer: {
    move: `
      accantonat(o|i) cambiat(i) girat(o|i) giroconto mess(o|i)_(da_parte|via)
      passat(i) spostat(o|i) trasferimento trasferit(o|i) travasato`,
    withdraw: `
      postamat prelevamento prelevat(o|i) prelievo ritirat(o|i)
      ritirato_contanti ritiro_contanti`,
    deposit: `
      alimentato caricat(o|i) depositat(o|i) ricarica ricaricat(o|a)
      rimpinguato versamento versat(o|i)`,
  },
  wallet: {
    account: `
      banca c_/_c cc cointestato conto conto_cointestato conto_corrente
      sportello`,
    savings: `
      buoni_postali conto_deposito deposito fondo_emergenz(a|e) gruzzolo
      libretto risparmi risparmio salvadanaio`,
    card: `bancomat carta carta_di_credito carta_di_debito prepagata`,
    cash: `
      borsellino cassa contante contanti liquidi portafogli portafoglio
      portamonete tasca`,
  },
  owed: {
    out: `
      aspetta_ancora_da_me aspetta_da_me aspettano_da_me bonificare
      da_bonificare da_corrispondere da_dare da_pagare da_restituire da_ridare
      da_saldare da_versare debiti debito
      devo_(dare|ridare|restituire|rendere)
      devo_ancora_(dare|ridare|restituire|rendere) dobbiamo_dare gli_devo
      le_devo mi_tocca_pagare pagare ridare saldare versare`,
    in: `
      avanzo ci_deve ci_devono da_incassare da_ricevere da_riscuotere
      deve_(darmi|ridarmi|restituirmi|pagarmi)
      deve_ancora_(darmi|pagarmi|ridarmi)
      devono_(darmi|ridarmi|pagarmi|rimborsarmi) mi_deve mi_devono`,
    either: `
      arretrata attendo in_attesa in_sospeso insolut(o|a) non_ancora scade
      scadenza scadut(o|a)`,
  },
  unspent: {
    surely: `
      abbiamo_chiesto aspetto_conferma aumento avrei_pagato avrei_speso
      che_mi_piace chiedevano chiedono chiesti ci_penso ci_vogliono
      ci_vorrebbero costa costano costava costavano costera costerebbe
      costerebbero da_comprare gli_ho_chiesto ho_chiesto in_vendita in_vetrina
      jackpot la_fanno la_mettono le_ho_chiesto li_fanno lo_fanno lo_mettono
      me_lo_sogno mi_restano montepremi non_me_l(o|a)_posso parte_da
      partono_da per_poco_non prezzi proposto quasi_comprato
      saldo_(del_conto|attuale|disponibile) se_accetta se_avessi si_aggira
      solo_guardato stanno_a stavo_per sul_conto_ho troppo_car(o|a|i|e) vale
      valgono valutat(o|a) vendono verrebbe viene_sui volevano`,
    perhaps: `
      adocchiato aspetto budget chiede comprare in_offerta listino lordi
      magari notato prezzo propone sta_a un_giorno viene vist(o|a|i|e) vuole`,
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
  loan: `fatto_prestare preso_in_prestito prestat(o|i) prestito`,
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
