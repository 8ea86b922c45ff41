import type {Vocabulary} from '../vocabulary';

export const SYMBOLS: Vocabulary = {
  pause: `, . ; : ! ? - …`,
  and: `+ &`,
  at: `@`,
  clock: `@`,
  to: `-_> > → =_>`,
  times: `x × *`,
  over: `/`,
  total: `tot`,
  unit: `
    % ° °_c °_f ml cl dl l lt g gr mg mcg ug iu ui cm mm kw kwh w v mah gb tb
    mb hz px dpi kcal cal bpm mmhg mmol mg_/_dl oz ft mq mmq mph kmh km_/_h
    rpm pcs pz`,
  label: `
    # n nr rpe rir hr bpm pin puk iban cap pantone covid iphone ps windows q`,
  ordinalSuffix: `º ° ª`,
  seconds: {
    3600: `h hrs hr`,
    60: `m min mins '`,
    1: `s sec secs`,
  },
  metres: {
    1: `m mt`,
    1000: `km kms k`,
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
    pm: `pm p_._m p_._m_.`,
  },
  reps: `rep reps`,
  sets: `set sets`,
  currency: {
    EUR: `€ euro euros euri eur eu eruo eurp`,
    USD: `$ us_$ usd_$`,
    GBP: `£`,
    JPY: `¥ yen`,
    INR: `₹`,
    KRW: `₩`,
    CHF: `sfr`,
    CAD: `c_$ ca_$`,
    AUD: `au_$`,
    NZD: `nz_$`,
    BRL: `r_$ reais`,
    PLN: `zloty zł`,
    CNY: `yuan rmb`,
    THB: `baht`,
    AED: `dirham dirhams`,
    MXN: `pesos`,
    ZAR: `rand`,
  },
  cent: {
    any: `cent cents c ct ¢`,
  },
  ambiguous: `c s k v w l g`,
  filler: `
    ok okay lol hmm hm mm mmm eh ah oh uh boh meh bla blah etc xd asdf test
    random`,
  wallet: {
    account: `
      paypal revolut monzo starling n_26 wise hype satispay venmo fineco
      intesa unicredit bancoposta bnl bper mediolanum aib barclays hsbc
      natwest lloyds santander`,
    card: `visa mastercard amex postepay apple_pay google_pay pos contactless`,
    cash: `cash`,
  },
  transfer: {
    withdraw: `atm`,
  },
  pace: `pace /_km /_mi min_/_km`,
  maybeCurrency: {
    EUR: `e`,
  },
};
