import {CATEGORIES, type Category} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Senses} from '../lexicon/vocabulary';
import {before, isNegated, isTerse, nearby, type Token} from '../text/token';
import {type Cue, cueIf} from './cue';

/** Roles that weigh for a category by themselves. */
const IMPLIED: [keyof Senses, Category, number][] = [
  ['healthKind', 'health', 3],
  ['exercise', 'training', 3],
  ['sport', 'training', 3],
  ['race', 'training', 2.5],
  ['paperwork', 'work', 3],
  ['mood', 'life', 1.5],
  ['person', 'life', 1],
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
};
const HEADING = 6;
/** What is left of a sport that is watched, skipped or someone else's. */
const SECOND_HAND = 0.35;

/** What is left of a note's words in a sentence that tells what happened. */
const RECOUNTED = 0.5;
/** Of two strong topics, a sentence is about the one it names first. */
const STRONG = 3;
const FIRST_SAID = 0.6;

const opensSentence = (token: Token): boolean =>
  before(token, 'filler', 'pause').kind === 'edge';

const isOthersSport = ({sentence: {tokens}}: Findings): boolean => {
  const sport = tokens.find(({is}) => is.sport || is.training || is.race);
  const lead = tokens.slice(0, sport?.index ?? 0);
  const person = lead.find(
    token => token.is.person && !before(token, 'possessive', 'article').is.with,
  );
  return (
    !!person &&
    !lead.some(
      token =>
        token.index > person.index && token.is.self && !token.is.possessive,
    )
  );
};

const cuesOf = (token: Token): Cue[] => {
  const {is} = token;
  const cues: Cue[] = [];
  for (const category of CATEGORIES) {
    if (is[category] && category !== 'money') {
      cues.push([category, Number(is[category])]);
    }
  }
  for (const [role, category, weight] of IMPLIED) {
    if (is[role] && !is[category]) {
      cues.push([category, weight]);
    }
  }
  const byPurchase = is.expense && cues.length === 0 && BY_PURCHASE[is.expense];
  if (byPurchase) {
    cues.push(byPurchase);
  }
  if (is.intention && !isNegated(token)) {
    // Deep in a sentence, a wish is seldom its point: "told her that I want to go".
    const isAside =
      Number(is.intention) < HEADING &&
      !!nearby(
        token,
        'prev',
        12,
        it => it.is.tense === 'past' && !it.is.auxiliary,
      );
    cues.push(['goals', Number(is.intention) * (isAside ? RECOUNTED : 1)]);
  }
  if (is.heading && opensSentence(token)) {
    const isTitle = /^[:-]$/.test(token.next.text);
    const declares =
      is.heading === 'goals' || (is.heading === 'note' && is.note);
    cues.push(
      ...cueIf(
        isTitle || declares,
        is.heading,
        isTitle ? HEADING * 2 : HEADING,
      ),
    );
  }
  return cues;
};

/** How much a cue of this category is worth in this sentence. */
const worthOf = ([category, weight]: Cue, findings: Findings): number => {
  const {
    sentence: {has},
    setting,
    sets,
    distanceM,
  } = findings;
  if (
    category === 'training' &&
    sets.length === 0 &&
    distanceM === null &&
    ((has.spectator && !findings.durationSec) || isOthersSport(findings))
  ) {
    return weight * SECOND_HAND;
  }
  return category === 'note' &&
    weight < HEADING &&
    (has.mood ||
      (setting.past && (has.self || has.day || !isTerse(findings.sentence))))
    ? weight * RECOUNTED
    : weight;
};

export const wordCues = (findings: Findings): Cue[] => {
  const {sentence, lessons} = findings;
  const isOverruled = lessons.words[0]?.category !== 'money';
  const seen = new Set<string>();
  const cues = sentence.tokens
    .flatMap(token => {
      const counts =
        token.listed &&
        !token.claimed &&
        !seen.has(token.text) &&
        !(isOverruled && lessons.tokens.has(token));
      seen.add(token.text);
      return counts ? cuesOf(token) : [];
    })
    .map((cue): Cue => [cue[0], worthOf(cue, findings)]);

  const opening = cues.find(([, weight]) => weight >= STRONG);
  if (opening) {
    opening[1] += FIRST_SAID;
  }
  return cues;
};
