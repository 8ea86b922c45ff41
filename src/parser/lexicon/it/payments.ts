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
    EUR: `centesimi_di_euro`,
  },
  each: `
    a_capoccia a_cranio a_persona a_testa al_pezzo cad cadauna cadauno
    ciascuna ciascuno l_una l_uno ognuna ognuno`,
  per: `
    a_(notte|lezione|seduta|bottiglia)
    al_(litro|chilo|kg|metro|km|giorno|quintale|mq) all_(ora|etto) l_ora`,
  total: `
    a_/_r andata_e_ritorno complessivamente complessivi in_totale in_tutto
    iva_(cioe|quindi) la_mia_parte la_mia_quota per_un_totale totale totali
    uguale`,
  asideNext: `
    al_posto_di anziche compresi costava costavano di_cui inclusi
    invece_(di|che) mi_restano mi_rimangono resto risparmiati risparmiato
    saldo_residuo scontat(o|a|i|e)_da sconto`,
  asidePrevious: `in_meno lordi resto risparmiati sconto`,
  shared: `alla_romana divisa divisi diviso`,
  spend: {
    paid: `
      (dovuto|toccato)_(dare|lasciare|versare)
      (dovuto|toccato)_(pagare|sborsare|spendere) addebitat(o|a|i|e) addebito
      andati anticipati bonifico_in_uscita bonifico_partito buttati buttato
      cacciato contribuito corrisposto costat(o|a|i|e) devolut(o|i)
      dilapidat(o|i) donat(o|i) droppato elargit(o|i) fatto_pagare ha_voluto
      investit(o|i) liquidat(o|a) mi_ha_(sfilato|spennato|pelato|alleggerito)
      mi_ha_preso mi_hanno_(sfilato|spennato|pelato|alleggerito)
      mi_hanno_preso mi_sono_regalat(o|a) offerto onorat(o|a) pagando
      pagat(o|a|i|e) pago partiti paypallato prestat(o|i)
      provveduto_al_pagamento rinnovat(o|a) ripagat(o|a) ripianat(o|a)
      s_e_pres(o|a) saldat(o|a|i|e) satispayato sborsat(a|e) sborsat(o|i)
      scalat(o|i) scialacquat(o|i) scucito se_ne_sono_andati sganciat(a|e)
      sganciat(o|i) shoppato shottato si_e_intascat(o|a) si_e_mangiat(o|a)
      si_e_pigliat(o|a) si_e_pres(o|a) si_e_trattenut(o|a) sostenuto_una_spesa
      sovvenzionato spendendo sperperat(o|i) spes(o|i) spillato sputtanato
      staccato_un_assegno strisciato trattenuti trattenuto twintato usciti
      versate volati`,
    bought: `
      (dovuto|toccato)_(comprare|ricomprare|cambiare) accattat(o|a)
      acquistat(o|a|i|e) comperat(o|a|i|e) comprat(o|a|i|e)
      mi_son_comprat(o|a) mi_sono_aggiudicat(o|a) noleggiat(o|a)
      ordinat(o|a|i|e)`,
    handed: `
      bonifico bookato dat(o|i) fatto_avere girat(o|i) inviat(o|i)
      lasciat(o|i) mandat(o|i) mess(o|i) prenotat(o|a) pres(o|a|i|e)
      regalat(o|i) ricaricat(o|a) ritirat(o|i) spedit(o|i) tolt(o|i)
      venut(o|a|i|e) versando versat(o|a|i)`,
    returned: `restituit(o|i|a) ridat(o|i)`,
  },
  give: `
    accreditato allungato anticipato bonificat(o|i) bonifico corrisposto
    dat(o|i) fatto_dono fatto_trovare girat(o|i) infilato inviat(o|i)
    lasciat(o|i) liquidato mandat(o|i) mess(o|i) omaggiato pagamento
    pagat(o|a|i|e) pago passat(o|i) paypallato prestat(o|i) regalat(o|i) reso
    restituit(o|i) restituita ridat(o|i) rigirat(o|i) ripagat(o|a) saldat(o|a)
    satispayato scucito sganciat(o|i) spedit(o|i) twintato versat(o|a|i)`,
  repay: `restituit(o|i|a) ridat(o|i) rigirat(o|i) saldat(o|a)`,
  arrival: `ricevut(o|a|i|e)`,
  toMe: {
    before: `
      ci_ha ci_hanno m_ha m_hanno mi_a mi_anno mi_e_stat(o|a) mi_ha mi_han
      mi_hanno mi_sono_stati`,
  },
  receive: {
    surely: `
      (mi_ha|mi_hanno)_(restituito|ridato|reso)
      (ottenut|avut|ripres)(o|i)_indietro
      (sono|siamo)_stat(o|a|i|e)_pagat(o|a|i|e) accreditat(o|a|i|e) accredito
      caparra_restituita cauzione_restituita cedut(o|a|i|e) dato_via
      entrat(i|e) ereditato fatt(o|a|i)_rimborsare fatta_prestare
      fatto_di_incasso fatto_prestare fruttato guadagnat(o|i) incamerat(o|i)
      incassat(o|a|i|e) incasso intascat(o|i) mess(o|a|i)_in_tasca
      mi_ha_(ricaricato|mollato) mi_ha_liquidato mi_sono_ripres(o|a)_(i|gli)
      percepit(a|i) percepito piazzat(a|i|e) piazzato piovuti portati_a_casa
      preso_in_prestito racimolati racimolato retrocess(o|i) riaccreditat(o|i)
      riavut(o|a|i|e) ricavat(o|i) ricevut(o|i|e) rifus(o|i)
      rimborsat(o|a|i|e) riscoss(o|a|i) rivendut(a|i|e) rivenduto
      sbolognat(o|a) sono_fatt(o|a)_(pagare|dare|rimborsare|ridare) stornato
      tirati_su tirato_su tornat(o|a|i|e)_indietro vendut(o|a|i|e)`,
    perhaps: `
      arrivat(o|a|i|e) entrata entrato portato_a_casa recuperat(o|i) tornati
      trovat(o|i) vint(o|i)`,
  },
  transfer: {
    move: `
      cambiat(i) girat(o|i) mess(o|i)_via passat(i) spostat(o|i) trasferimento
      trasferit(o|i) travasati travasato`,
    internal: `
      (tra|fra)_i_(miei_due|due|nostri)_conti (tra|fra)_i_miei_conti
      accantonat(o|i) da_un_conto_all_altro giroconto mess(o|i)_da_parte
      mi_sono_fatt(o|a)_un_bonifico sull_altro_conto`,
    withdraw: `
      (al|dal)_bancomat a_prelevare fatto_(bancomat|un_bancomat) postamat
      prelevamento prelevat(o|i) prelievo ritirat(o|i) ritirato_contanti
      ritiro_contanti`,
    deposit: `
      alimentato caricat(o|i) caricata depositat(o|i) ricarica ricaricat(o|a)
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
      (sono|siamo)_indietro_(con|col|di) aspetta_ancora_da_me aspetta_da_me
      aspettano_da_me avanza_da_me bonificare da_bonificare da_corrispondere
      da_dare da_pagare da_restituire da_ridare da_saldare da_versare debiti
      debito devo_(dare|ridare|restituire|rendere)
      devo_ancora_(dare|ridare|restituire|rendere) dobbiamo_dare gli_devo
      in_arretrato le_devo mi_tocca_pagare pagare ridare saldare un_arretrato
      un_buffo versare`,
    in: `
      avanzo ci_deve ci_devono da_incassare da_ricevere da_riscuotere
      deve_(darmi|ridarmi|restituirmi|pagarmi)
      deve_ancora_(darmi|pagarmi|ridarmi)
      devono_(darmi|ridarmi|pagarmi|rimborsarmi) mi_deve mi_devono mi_spetta
      mi_spettano`,
    either: `
      arretrata attendo in_attesa in_scadenza in_sospeso insolut(o|a)
      non_ancora scade scadenza scadut(o|a)`,
  },
  unspent: {
    surely: `
      (lo|la|li|le)_(voglio|vorrei|affittano)
      (non|nn)_(lo|la|li|le)_(prendo|compro) (non|nn)_ho_(soldi|i_soldi)
      a_partire_da a_quanto_pare abbiamo_chiesto ai_miei_tempi
      aspetto_(i_saldi|il_black_friday|lo_sconto) aspetto_conferma aumenta
      aumentat(o|a)_a aumentera aumento avrei_pagato avrei_speso che_mi_piace
      chiederebbe(|ro) chiedevano chiedono chiesti ci_devo_pensare ci_penso
      ci_vogliono ci_vorrebbero costa costano costava costavano costera
      costerebbe costerebbero da_comprare da_prendere da_valutare da_vedere
      dicono_che e_segnat(o|a) figurati giusto_per_(sapere|saperlo)
      gli_ho_chiesto gratis_(sopra|oltre) gratuita_(sopra|oltre) guadagnerei
      ho_chiesto in_vendita in_vetrina incasserei jackpot la_fanno la_mettono
      lasciat(o|a|i|e)_li le_ho_chiesto li_fanno lo_fanno lo_mettono
      me_lo_sogno mi_restano mi_rimangono mi_servirebbero mi_servono
      montepremi nel_carrello non_me_l(o|a)_posso pagherei pagheremmo pare_che
      parte_da partono_da passa_a passera_a per_confrontarl(o|a) per_poco_non
      prenderei prezzat(o|a) prezzi proposto quasi_comprato quotat(o|a)
      rest(a|ano|era|eranno)_in_(negozio|vetrina) rifiutat(o|a)_di_pagare
      risparmierei saldo_(del_conto|attuale|disponibile) se_accetta se_avessi
      sembra_che servirebbero si_aggira si_parla_di solo_guardato
      sono_segnat(i|e) spenderei spenderemmo stanno_a stavo_per sul_conto_ho
      sul_volantino tetto_(che|massimo|di_spesa) troppi_soldi
      troppo_car(o|a|i|e) vale valgono valutat(o|a) vendono verrebbe
      verrebbero viene_sui volevano vorrebbe(|ro)`,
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
  take: `pres(o|i) ritirat(o|i) tirati_fuori tirato_fuori tolt(o|i)`,
  banknote: {
    20: `ventello ventino`,
    50: `cinquantino cinquantone`,
    100: `centone`,
  },
  secondHand: `
    acquirente collezionista compratore ebay mercatino permuta usat(o|a|i|e)
    vecchi vecchi(o|a|e) vinted wallapop`,
  outcome: {
    better: `indietro`,
  },
  stranger: `qualcuno sconosciuto tizio`,
  gaining: {
    made: `alzat(o|i) fatt(o|i) rimediat(o|i)`,
    won: `vint(o|i)`,
  },
};
