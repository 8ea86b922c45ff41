import {remembering} from '../../domain/memo';
import type {LearnedWord} from '../../domain/records';
import type {Findings} from '../findings';
import {fitsDirection, groupTaught} from '../money/taught';
import {countOf, type Token} from '../text/token';
import {type Face, faceOf, standIn} from './faces';
import {type Kind, KINDS} from './kinds';

/** In log-odds. A sentence of learned words alone goes where it was taught to. */
const TAUGHT_WHOLE = 40;
/** A learned word among others counts by its share of them. */
const TAUGHT_IN_PART = 14;

const faceFor = remembering((role: string): Face => {
  const value = role === 'expense' || role === 'income' ? 'other' : '3';
  return standIn(role, [role, `${role}=${value}`, 'listed=word']);
});

/** One kind, or both ways for a money category that fits either. */
const kindsTaught = (lesson: LearnedWord): Kind[] => {
  const group = groupTaught(lesson);
  return lesson.category === 'money'
    ? (['expense', 'income'] as const).filter(
        way => !group || fitsDirection(group, way),
      )
    : [lesson.category];
};

/** How the tokens look once the learned ones are taken for listed words of their kind. */
export const looksTaught = (
  {lessons, sentence: {has}}: Findings,
  lesson: LearnedWord,
): ((token: Token) => Face) => {
  // A verb says more of which way money went than any lesson does.
  if (lesson.category === 'money' && (has.spend ?? has.receive)) {
    return faceOf;
  }
  const [kind = 'expense', otherWay] = kindsTaught(lesson);
  const isAlreadySo = ({is}: Token): unknown =>
    otherWay ? is.expense ?? is.income : is.expense && kind === 'expense';
  return token =>
    !token.claimed && lessons.tokens.includes(token) && !isAlreadySo(token)
      ? faceFor(kind)
      : faceOf(token);
};

const saysMore = (token: Token): boolean =>
  token.kind === 'word' && !token.claimed && !token.is.stop && !token.is.filler;

/** Adds the lesson's own weight to the odds. Of money, any further word may change what became of it. */
export const addLesson = (
  odds: number[],
  {sentence: {tokens, has}, lessons}: Findings,
  lesson: LearnedWord,
): void => {
  const isMoney = lesson.category === 'money';
  const others = countOf(
    tokens,
    token =>
      !lessons.tokens.includes(token) &&
      (isMoney
        ? saysMore(token)
        : token.kind === 'word' && !token.term.isGrammar),
  );
  if (isMoney && (others > 0 || has.negation || has.modal || has.deadline)) {
    return;
  }
  const taught = lessons.tokens.length;
  const at = kindsTaught(lesson)
    .map(kind => KINDS.indexOf(kind))
    .reduce((a, b) => ((odds[b] ?? 0) > (odds[a] ?? 0) ? b : a));
  (odds[at] as number) +=
    others === 0 ? TAUGHT_WHOLE : (TAUGHT_IN_PART * taught) / (taught + others);
};
