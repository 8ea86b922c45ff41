import type {Vocabulary} from '../vocabulary';

export const NUMBERS: Vocabulary = {
  beforeCents: `e`,
  number: {
    0: `zero`,
    1: `uno`,
    2: `due un_paio_d un_paio_di`,
    3: `tre`,
    4: `quattro`,
    5: `cinque`,
    6: `sei`,
    7: `sette`,
    8: `otto`,
    9: `nove`,
    10: `dieci`,
    11: `undici`,
    12: `dodici`,
    13: `tredici`,
    14: `quattordici`,
    15: `quindici`,
    16: `sedici`,
    17: `diciassette`,
    18: `diciotto`,
    19: `diciannove`,
    20: `vent venti`,
    30: `trent trenta`,
    40: `quarant quaranta`,
    50: `cinquant cinquanta`,
    60: `sessant sessanta`,
    70: `settant settanta`,
    80: `ottant ottanta`,
    90: `novant novanta`,
  },
  scale: {
    100: `cento`,
    1000: `mila mille`,
    1000000: `milione milioni`,
  },
  ambiguous: `fr gio mar mer secondo sei uno`,
  ordinal: {
    1: `primo`,
  },
  fraction: {
    0.25: `quarti quarto`,
    0.5: `mezz mezza mezzo`,
  },
  point: `punto virgola`,
  over: `su`,
  times: `per`,
  seconds: {
    1: `secondi secondo`,
    60: `minuti minutini minuto`,
    3600: `ora ore oretta orette`,
  },
  metres: {
    1: `metri metro`,
    1000: `chilometri chilometro kilometri`,
    1609.344: `miglia miglio`,
  },
  kilos: {
    0.45359237: `libbre`,
    1: `chili chilo chilogrammi kili kilo`,
  },
  unit: `
    alunni battiti battute buche bustine calorie cartelle centimetri cfu
    compresse coperti crediti cucchiai cucchiaini den denari e_lode ettari
    etti etto ferma fette follower giornate giri gocce gradi grammi invitati
    iscritti litri litro metri_quadri microgrammi milligrammi millilitri
    millimetri notti pagine parole partecipanti passa passi pastiglie
    per_cento percento persone pezzi piani pollici porzioni posti punti
    quintali reel righe riprese round sacchi stelle studenti unita vasche
    visualizzazioni volt volte watt`,
  sets: `serie`,
  reps: `colpi rip ripetizioni ripetute`,
  label: `
    armadietto aula binario camera canale capitolo carrozza civico classe
    codice combinazione compie compiuto episodio fatt fila frequenza interno
    lettura linea livello lotto_n matricola media misura modello modulo num
    numero pag pagina passo password pensilina piano posto preso_un puntata
    ritmo sala scala seriale settore stagione stanza taglia targa tavolo
    telaio uscita versione vol volo volume voto zona`,
  dimension: `
    alta altezza alto canalina cavo corda d_+ dislivello filo larga larghezza
    largo lunga lunghezza lungo profondo prolunga quota recinzione rete stoffa
    tessuto tubo`,
  pace: `media passo ritmo`,
  lasts: {
    1800: `mezzora mezzoretta`,
  },
};
