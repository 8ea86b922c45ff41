import {CATEGORIES, type Category} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Role, Senses} from '../lexicon/roles';
import {remembering} from '../text/memo';

import {before, isNegated, isTerse, nearby, type Token} from '../text/token';
import {type Evidence, STRONG} from './evidence';

type Cue = readonly [Category, number];

/** Roles that weigh for a category, unless the word has a weight of its own there. */
const BY_ROLE: [Role, Cue][] = [
  ['healthKind', ['health', 3]],
  ['exercise', ['training', 3]],
  ['sport', ['training', 3]],
  ['race', ['training', 2.5]],
  ['paperwork', ['work', 3]],
  ['mood', ['life', 1.5]],
  ['person', ['life', 1]],
];
/** A thing that can be bought says something of a line even with no price. */
const BY_PURCHASE: Partial<Record<NonNullable<Senses['expense']>, Cue>> = {
  sport: ['training', 2],
  health: ['health', 2],
  pharmacy: ['health', 2],
  events: ['life', 1],
  restaurant: ['life', 1],
  toys: ['life', 1],
  travel: ['life', 1],
  materials: ['work', 1],
  transit: ['note', 1],
  flights: ['note', 1],
};

const NO_CUES: Cue[] = [];

export const DECLARING = 6;
/** What is left of a sport that is watched or someone else's, and of a wish that is only reported. */
const SECOND_HAND = 0.35;
/** What is left of a note's words in a sentence that tells what happened. */
const RECOUNTED = 0.5;
/** What is left of a word that has everyday senses too, in the story of a day. */
const IN_PASSING = 0.75;
/** Of two strong topics, a sentence is about the one it names first. */
const FIRST_SAID = 0.6;

// Money is left out: it goes by figures and verbs, never by topic.
const cuesOf = remembering((is: Senses): Cue[] => {
  const cues = [
    ...CATEGORIES.filter(category => is[category] && category !== 'money').map(
      (category): Cue => [category, Number(is[category])],
    ),
    ...BY_ROLE.filter(([role, [category]]) => is[role] && !is[category]).map(
      ([, cue]) => cue,
    ),
  ];
  const byPurchase = is.expense && BY_PURCHASE[is.expense];
  return cues.length === 0 && byPurchase ? [byPurchase] : cues;
});

/** Deep in a sentence, a wish is seldom its point: "told her that I want to go". */
const wishCue = (token: Token): Cue => {
  const weight = Number(token.is.intention);
  const isAside = nearby(
    token,
    'prev',
    12,
    it => it.tense === 'past' && !it.is.auxiliary,
  );
  return [
    'goals',
    isAside && !(weight >= DECLARING && token.tense === 'past')
      ? weight * SECOND_HAND
      : weight,
  ];
};

/** "Work: ...", "idea for ...", "goal ...". */
const headingCue = (token: Token, heading: Category): Cue | null => {
  if (before(token, 'filler', 'pause').kind !== 'edge') {
    return null;
  }
  if (/^[:-]$/.test(token.next.text)) {
    return [heading, DECLARING * 2];
  }
  return heading === 'goals' || (heading === 'note' && token.is.note)
    ? [heading, DECLARING]
    : null;
};

const isSecondHand = ({
  sentence: {tokens, has},
  sets,
  distanceM,
  durationSec,
}: Findings): boolean => {
  if (sets.length > 0 || distanceM !== null) {
    return false;
  }
  const lead = tokens.slice(
    0,
    tokens.find(({is}) => is.sport ?? is.training ?? is.race)?.index ?? 0,
  );
  const person = lead.find(
    token => token.is.person && !before(token, 'possessive', 'article').is.with,
  );
  const isOthers =
    person &&
    !lead.slice(person.index).some(({is}) => is.self && !is.possessive);
  return !!isOthers || (!!has.spectator && !durationSec);
};

const isRecounted = ({sentence, sentence: {has}}: Findings): boolean =>
  !!has.mood ||
  (sentence.past && (!!(has.self ?? has.day) || !isTerse(sentence)));

export const weighWords = (findings: Findings, evidence: Evidence): void => {
  const {sentence, lessons} = findings;
  const isOverruling =
    lessons.words.length > 0 && lessons.words[0]?.category !== 'money';
  let secondHand: boolean | undefined;
  let recounted: boolean | undefined;
  let bonus = FIRST_SAID;
  const isStory =
    sentence.past &&
    !!sentence.has.self &&
    !findings.durationSec &&
    !findings.distanceM &&
    !findings.hasDeadline;

  const weigh = (cue: Cue): void => {
    const category = cue[0];
    let weight = cue[1];
    if (category === 'training' && (secondHand ??= isSecondHand(findings))) {
      weight *= SECOND_HAND;
    } else if (
      category === 'note' &&
      weight < DECLARING &&
      (recounted ??= isRecounted(findings))
    ) {
      weight *= RECOUNTED;
    } else if (category !== 'life' && weight < STRONG && isStory) {
      weight *= IN_PASSING;
    }
    evidence.add(category, weight >= STRONG ? weight + bonus : weight);
    bonus = weight >= STRONG ? 0 : bonus;
  };

  const seen: string[] = [];
  for (const token of sentence.tokens) {
    const {is, text} = token;
    const cues = token.claimed || !token.listed ? NO_CUES : cuesOf(is);
    const saysSomething =
      cues.length > 0 || (!token.claimed && (is.intention ?? is.heading));
    if (
      !saysSomething ||
      seen.includes(text) ||
      (isOverruling && lessons.tokens.includes(token))
    ) {
      continue;
    }
    seen.push(text);
    cues.forEach(weigh);
    if (is.intention && !isNegated(token)) {
      weigh(wishCue(token));
    }
    const heading = is.heading && headingCue(token, is.heading);
    if (heading) {
      weigh(heading);
    }
  }
};
