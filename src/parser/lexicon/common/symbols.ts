import type {Vocabulary} from '../vocabulary';

export const SYMBOLS: Vocabulary = {
  pause: `! , - . : ; ? …`,
  and: `& +`,
  at: `@`,
  clock: `@`,
  to: `-_> =_> > →`,
  times: `* x ×`,
  over: `/`,
  total: `tot`,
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
    pm: `p_._m p_._m_. pm`,
  },
  reps: `rep reps`,
  sets: `set sets`,
  currency: {
    EUR: `eruo eu eur euri euro euros eurp €`,
    USD: `$ us_$ usd_$`,
    GBP: `£`,
    JPY: `yen ¥`,
    INR: `₹`,
    KRW: `₩`,
    CHF: `sfr`,
    CAD: `c_$ ca_$`,
    AUD: `au_$`,
    NZD: `nz_$`,
    BRL: `r_$ reais`,
    PLN: `zloty zł`,
    CNY: `rmb yuan`,
    THB: `baht ฿`,
    AED: `dirham dirhams`,
    MXN: `pesos`,
    ZAR: `rand`,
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
    SGD: `sg_$`,
    BDT: `taka`,
    GHS: `cedis`,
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
      aib bancoposta barclays bnl bper fineco hsbc hype intesa lloyds
      mediolanum monzo n_26 natwest paypal revolut santander satispay starling
      unicredit venmo wise`,
    card: `amex apple_pay contactless google_pay mastercard pos postepay visa`,
    cash: `cash`,
  },
  transfer: {
    withdraw: `atm`,
  },
  pace: `/_km /_mi min_/_km pace`,
  maybeCurrency: {
    EUR: `e`,
    ALL: `lek leke`,
    GEL: `lari`,
    KRW: `won`,
    PEN: `soles`,
    'RON MDL': `lei`,
    'SEK NOK DKK ISK CZK': `crowns`,
  },
};
