import {readNumeral} from '../../domain/numerals';
import {fold} from '../../domain/text';

/** Inside a word these only part it: "check-up", "l'affitto", "40-minute". */
const JOINER =
  /-(?<=[a-z]-)(?=[a-z\d])|-(?<=\d-)(?=[a-z])|'(?<=[a-z]')(?!t\b)(?=[a-z\d])|[\ufe0f\u200d]/g;

/** Digits, a word or a mark, with the white space before it. */
const PIECE =
  /\s*(?:(?:\d{1,3}\s+(?=0\d\d\b)|(?<=[$£€]|@\s{0,9})\.)?\d+(?:[.,']\d+)*|\p{L}+(?:'t\b)?|\S)/gu;

/** Text of these characters alone needs only lower case, which most typing is. */
const PLAIN = /^[\w €$£.,:!?+/@%]*$/;

/** India groups by twos above the thousands: "3,00,000". */
const LAKHS = /^\d\d?(,\d\d)+,\d{3}(\.\d\d)?$/;

export const cutUp = (text: string): string[] =>
  (PLAIN.test(text) ? text.toLowerCase() : fold(text).replace(JOINER, ' '))
    .trim()
    .match(PIECE) ?? [];

/** A piece as the lexicon spells it. Digits that are no numeral, "12.03.27" or "12,10,8", fall apart. */
export const spell = (piece: string): string[] => {
  const text = piece
    .trim()
    .replace(/\s+/, ' ')
    .replace(/[\u2013\u2014]/, '-');
  if (!/\d/.test(text)) {
    return [text.replace("'t", 't')];
  }
  if (LAKHS.test(text)) {
    return [text.replace(/,/g, '').replace(/\d(?=(\d{3})+\b)/g, '$&,')];
  }
  return readNumeral(text)
    ? [text]
    : text.split(/(\D)/).filter(part => part.trim());
};

/** A name as the lexicon would list it. */
export const entryFor = (name: string): string =>
  cutUp(name).flatMap(spell).join('_');
