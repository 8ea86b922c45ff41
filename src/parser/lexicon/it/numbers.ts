import type {Vocabulary} from '../vocabulary';

export const NUMBERS: Vocabulary = {
  number: {
    0: `zero`,
    1: `uno`,
    2: `due un_paio_di un_paio_d`,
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
    20: `venti vent`,
    30: `trenta trent`,
    40: `quaranta quarant`,
    50: `cinquanta cinquant`,
    60: `sessanta`,
    70: `settanta`,
    80: `ottanta`,
    90: `novanta`,
    21: `ventun`,
    31: `trentun`,
  },
  scale: {
    100: `cento`,
    1000: `mille mila`,
    1000000: `milione milioni`,
  },
  ambiguous: `sei uno secondo`,
  ordinal: {
    1: `primo`,
  },
  fraction: {
    0.5: `mezzo mezza mezz`,
    0.25: `quarto quarti`,
  },
  point: `virgola punto`,
  over: `su`,
  times: `per`,
  seconds: {
    3600: `ora ore oretta orette`,
    60: `minuto minuti minutini`,
    1: `secondo secondi`,
  },
  metres: {
    1: `metro metri`,
    1000: `chilometro chilometri kilometri`,
    1609.344: `miglio miglia`,
  },
  kilos: {
    1: `chilo chili kilo kili chilogrammi`,
    0.45359237: `libbre`,
  },
  unit: `
    per_cento percento gradi litro litri grammi etti etto milligrammi
    millilitri centimetri millimetri calorie passi volte persone pagine parole
    punti stelle gocce compresse pastiglie bustine cucchiai cucchiaini vasche
    giri piani battiti notti pollici posti pezzi unita quintali metri_quadri
    e_lode crediti cfu microgrammi watt volt ettari coperti alunni studenti
    partecipanti invitati fette porzioni righe cartelle battute giornate buche
    round riprese passa ferma follower iscritti visualizzazioni reel`,
  sets: `serie`,
  reps: `ripetizioni rip ripetute colpi`,
  label: `
    numero num stanza camera piano posto binario fila volo linea taglia misura
    capitolo pagina pag puntata episodio stagione classe zona codice
    combinazione password armadietto interno civico scala versione livello
    tavolo uscita aula sala lotto_n voto media modello targa matricola fatt
    passo ritmo settore lettura carrozza modulo preso_un compie compiuto vol
    volume canale frequenza`,
  dimension: `
    cavo filo corda tubo stoffa tessuto largo larga alto alta lungo lunga
    profondo dislivello altezza larghezza lunghezza quota prolunga canalina
    recinzione rete`,
  plain: `
    mille_miglia grazie_mille cinque_terre quattro_formaggi quattro_stagioni
    due_chiacchiere quattro_chiacchiere due_risate settecentotrenta`,
  lasts: {
    1800: `mezzora mezzoretta`,
  },
};
