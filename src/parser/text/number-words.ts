import {remembering} from '../../domain/memo';
import {Tally} from './tally';
import {makeTerm, TERMS, valueOf} from './terms';
import {Token} from './token';

/** "Hundred" may open a number, but "k" and "grand" only scale the one before. */
const startsNumber = ({is}: Token, previous?: Token): boolean =>
  !!is.number ||
  (!!is.scale &&
    !is.ambiguous &&
    previous?.kind !== 'digits' &&
    !previous?.is.fraction);

/** Mixed into Italian, "due" is not two: "bolletta 90 due venerdì". */
const isEnglishDue = (word: Token, previous?: Token, next?: Token): boolean =>
  word.text === 'due' &&
  !!(previous?.numeral ?? previous?.is.currency) &&
  !!(next?.is.weekday ?? next?.is.day ?? (next?.is.on && next.is.article));

/** Adds the words from `start` to the tally, and says where they end. */
const readWhole = (tokens: Token[], start: number, tally: Tally): number => {
  let at = start;
  for (;;) {
    const link = tokens[at]?.is;
    const next =
      at > start && tally.takesAnd && link?.and && link.stop ? at + 1 : at;
    const senses = tokens[next]?.is;
    if (!senses || (senses.scale && senses.ambiguous) || !tally.add(senses)) {
      return at;
    }
    at = next + 1;
  }
};

/** "Point two five" and "virgola venti cinque" are both 25. */
const readDecimals = (
  tokens: Token[],
  point: number,
): {digits: string; end: number} => {
  let digits = '';
  let at = point + 1;
  for (
    let word = tokens[at]?.is.number;
    word && tokens[point]?.is.point;
    word = tokens[at]?.is.number
  ) {
    digits = (/^[2-9]0$/.test(digits) ? digits.charAt(0) : digits) + word;
    at += 1;
  }
  return {digits, end: digits ? at : point};
};

/** "Mille e due" is twelve hundred. */
const withSpokenHundreds = (total: number, link?: Token): number =>
  link?.is.beforeCents && total > 1000 && total % 1000 < 10
    ? total + 99 * (total % 1000)
    : total;

const numberTerm = remembering((ambiguous: boolean | undefined) =>
  makeTerm('', 'spelled', ambiguous ? {ambiguous} : {}, 'en'),
);

/** Makes one token of each number that is spelled out. */
export const joinNumberWords = (tokens: Token[]): Token[] => {
  if (!tokens.some(({is}) => is.number ?? is.scale)) {
    return tokens;
  }
  const joined: Token[] = [];
  let at = 0;
  for (let first = tokens[0]; first; first = tokens[at]) {
    const previous = at > 0 ? joined[joined.length - 1] : undefined;
    const isDue = isEnglishDue(first, previous, tokens[at + 1]);
    if (isDue || !startsNumber(first, previous)) {
      joined.push(isDue ? new Token(TERMS.en(first.text)) : first);
      at += 1;
      continue;
    }
    const tally = new Tally();
    const {digits, end} = readDecimals(tokens, readWhole(tokens, at, tally));
    if (first.is.scale && previous?.is.article === 'indefinite') {
      joined.pop();
    }
    const text = tokens
      .slice(at, end)
      .map(word => word.text)
      .join('_');
    const blank = numberTerm(end === at + 1 && first.is.ambiguous);
    const total = withSpokenHundreds(tally.total, tokens[end - 2]);
    const numeral = {whole: total.toFixed(0), fraction: digits};
    joined.push(
      new Token(
        {...blank, text, words: end - at, numeral, value: valueOf(numeral)},
        first.glued,
      ),
    );
    at = end;
  }
  return joined;
};
