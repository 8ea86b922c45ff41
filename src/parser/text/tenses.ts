import {before, plays, type Token} from './token';

/** "Pagato" and "ho pagata" are verbs, but "il gelato" and "giornata" are not. */
const isParticiple = (token: Token): boolean =>
  !!before(token, 'about').is.auxiliary ||
  (/^[^_]*o(_|$)/.test(token.text) &&
    !token.term.isGrammar &&
    !plays(token, 'expense', 'shop', 'person') &&
    !plays(token.prev, 'article', 'of', 'in', 'to', 'possessive'));

const tenseByEnding = (token: Token): Token['tense'] => {
  switch (token.term.verbForm) {
    case 'participle':
      return isParticiple(token) ? 'past' : undefined;
    case 'past':
      return 'past';
    case 'future':
      return token.listed ? undefined : 'future';
    default:
      return undefined;
  }
};

/** "We sat", "sat by the lake", but not "party sat" or "sat 8am". */
const isWeekday = ({is, prev, next}: Token): boolean =>
  !!is.weekday &&
  !plays(prev, 'self', 'and', 'person') &&
  (next.kind !== 'word' ||
    plays(prev, 'on', 'which', 'deadline') ||
    !next.is.stop) &&
  !(prev.kind === 'edge' && next.next.is.seconds);

export const tenseOf = (token: Token): Token['tense'] => {
  if (isWeekday(token)) {
    return undefined;
  }
  const tense = token.is.tense ?? tenseByEnding(token);
  // A participle after a modal is still to come: "will be held", "va consegnata".
  if (tense === 'past' && token.prev.is.modal) {
    return 'future';
  }
  return tense === 'none' ? undefined : tense;
};
