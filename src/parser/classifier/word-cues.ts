import {CATEGORIES, type Category} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Senses} from '../lexicon/vocabulary';
import {before, isNegated, type Token} from '../text/token';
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
const HEADING = 6;
/** What is left of a sport that is watched, skipped or someone else's. */
const SECOND_HAND = 0.35;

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

const cuesOf = (token: Token, trainingShare: number): Cue[] => {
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
  if (is.intention && !isNegated(token, 2)) {
    cues.push(['goals', Number(is.intention)]);
  }
  if (is.heading && opensSentence(token)) {
    cues.push(
      ...cueIf(
        true,
        is.heading,
        /^[:-]$/.test(token.next.text)
          ? HEADING * 2
          : is.heading === 'goals' || is.heading === 'note'
          ? HEADING
          : 0,
      ),
    );
  }
  return cues.map(([category, weight]) => [
    category,
    category === 'training' ? weight * trainingShare : weight,
  ]);
};

export const wordCues = (findings: Findings): Cue[] => {
  const {sentence, lessons, sets, distanceM} = findings;
  const isSecondHand =
    sets.length === 0 &&
    distanceM === null &&
    (sentence.has.spectator || isOthersSport(findings));
  const isOverruled = lessons.words[0]?.category !== 'money';
  const seen = new Set<string>();
  return sentence.tokens.flatMap(token => {
    const counts =
      token.listed &&
      !seen.has(token.text) &&
      !(isOverruled && lessons.tokens.has(token));
    seen.add(token.text);
    return counts ? cuesOf(token, isSecondHand ? SECOND_HAND : 1) : [];
  });
};
