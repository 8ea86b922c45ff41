import type {Vocabulary} from '../vocabulary';

export const SYMBOLS: Vocabulary = {
  pause: `! , - . : ; ? …`,
  and: `& +`,
  at: `@`,
  clock: `@`,
  to: `-_> =_> > →`,
  times: `* x ×`,
  over: `/`,
  total: `= tot`,
  unit: `
    % bpm cal cl cm dl dpi ft g gb gr hz iu kcal km_/_h kmh kw kwh l lt mah mb
    mcg mg mg_/_dl ml mm mmhg mmol mmq mph mq oz pcs px pz rpm tb ug ui v w °
    °_c °_f`,
  label: `
    # bpm cap covid hr iban iphone n nr pantone pin ps puk q rir rpe windows`,
  ordinalSuffix: `ª ° º`,
  seconds: {
    3600: `h hr hrs`,
    60: `' m min mins`,
    1: `s sec secs`,
  },
  metres: {
    1: `m mt`,
    1000: `k km kms`,
  },
  kilos: {
    1: `kg kgs`,
    0.45359237: `lb lbs`,
  },
  scale: {
    1000: `k`,
  },
  meridiem: {
    am: `a_._m a_._m_.`,
    pm: `p_._m p_._m_. p_m pm`,
  },
  reps: `rep reps`,
  sets: `set sets`,
  currency: {
    EUR: `eruo eruos eu euo euor eur euri euro euros eurp eurro eurso uero €`,
    USD: `$ us_$ usd_$`,
    GBP: `£`,
    JPY: `yen ¥`,
    INR: `₹`,
    KRW: `₩`,
    CHF: `chf_. fr_. frs sfr sfr_.`,
    CAD: `c_$ ca_$ cad_$ can_$`,
    AUD: `a_$ au_$ aud_$`,
    NZD: `nz_$`,
    BRL: `r_$ reais`,
    PLN: `zl zloty zlotych zł`,
    CNY: `kuai renminbi rmb yuan`,
    THB: `baht ฿`,
    AED: `dhs dirham dirhams`,
    MXN: `mx_$ pesos`,
    ZAR: `rand rands`,
    BGN: `lev leva лв`,
    RUB: `₽`,
    TRY: `₺`,
    UAH: `₴`,
    ILS: `₪`,
    VND: `₫`,
    NGN: `₦`,
    PHP: `₱`,
    CZK: `kc`,
    HKD: `hk_$`,
    SGD: `s_$ sg_$`,
    BDT: `taka tk ৳`,
    GHS: `cedi cedis gh_₵ ghc ₵`,
    KZT: `tenge`,
    ETB: `birr`,
    AZN: `manat`,
    'SEK NOK DKK ISK': `kr krona krone kroner`,
    'RSD DZD KWD BHD JOD TND': `dinar dinari dinars`,
    'SAR QAR OMR IRR': `rial rials riyal riyals`,
    'XAF XOF': `cfa fcfa`,
    // ISO's code for "no currency" stands for every one that is not on offer.
    XXX: `
      afn aoa bhd bnd bwp byn fjd gtq hnl iqd irr jod kwd kwacha kyat
      lak lbp lyd mga mmk mnt mvr mwk mzn omr pyg quetzales rwf syp tjs tnd ttd
      tugrik uzs xcd xpf zmw`,
  },
  cent: {
    any: `c cent cents ct ¢`,
  },
  ambiguous: `c g k l s v w`,
  filler: `
    ah asdf bla blah boh eh etc hm hmm lol meh mm mmm oh ok okay random test
    uh xd`,
  wallet: {
    account: `
      absa aib ally anz asb axis_bank bancoposta
      bank_of_(america|ireland|scotland) barclays bbva bdo bmo bnl bnp bnz
      bofa bper bpi bunq caixa capital_one capitec cibc citi citibank commbank
      commerzbank credem credit_agricole dbs deutsche_bank dkb fineco
      first_direct fnb gtbank halifax hdfc hsbc hype icici illimity ing intesa
      isybank kiwibank kotak lloyds maybank mediolanum monte_paschi monzo mps
      n_26 nab nationwide natwest nedbank ocbc opay paypal posb postfinance
      ptsb rabobank raiffeisen rbc revolut santander satispay sbi schwab
      scotiabank sparkasse starling td_bank tsb twint ubank ubs unicredit uob
      usaa venmo webank westpac widiba wise`,
    card: `amex apple_pay contactless google_pay mastercard pos postepay visa`,
    cash: `cash`,
  },
  transfer: {
    withdraw: `a_t_m atm`,
  },
  pace: `/_km /_mi min_/_km pace`,
  maybeCurrency: {
    EUR: `e`,
    MYR: `rm`,
    IDR: `rp`,
    ALL: `lek leke`,
    GEL: `lari`,
    KRW: `won`,
    PEN: `soles`,
    'RON MDL': `lei`,
    'SEK NOK DKK ISK CZK': `crowns`,
  },
};
