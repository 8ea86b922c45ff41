import {type Numeral, readNumeral} from '../../domain/numerals';
import {fractionAfter} from '../readers/quantity';
import {endsClause, isNegated, type Token} from '../text/token';
import {isNoun} from './things';

const ONE: Numeral = {whole: '1', fraction: ''};

/** "Un euro", "a grand", but not "a grand day". */
const meansOne = ({is, next}: Token): boolean =>
  is.article === 'indefinite' &&
  next.kind === 'word' &&
  (next.is.scale
    ? next.text.length > 1 && (!!next.next.is.stop || endsClause(next.next))
    : !!next.is.currency);

/** The digits and what multiplies them: "14 500", "2k", "two and a half grand". */
export const wholePartAt = (
  number: Token,
  leading: Token | null,
): {numeral: Numeral; last: Token} | null => {
  const {numeral, prev, next} = number;
  if (!numeral) {
    return meansOne(number) && !isNegated(number)
      ? {numeral: ONE, last: next.is.scale ? next : number}
      : null;
  }
  // After a noun the first number may be part of its name: "iphone 15 899 euro".
  const isSpaced =
    next.kind === 'digits' &&
    !(number.glued && !leading) &&
    (leading ?? (!isNoun(prev) && next.next.is.currency));
  const grouped = isSpaced && readNumeral(`${number.text} ${next.text}`);
  if (grouped) {
    return {numeral: grouped, last: next};
  }
  const half = fractionAfter(number);
  const scale = (half?.last ?? number).next;
  if (!scale.is.scale) {
    return {numeral, last: number};
  }
  return {
    numeral: half ? {...numeral, fraction: `${half.value}`.slice(2)} : numeral,
    last: scale,
  };
};
