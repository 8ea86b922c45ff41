import {CATEGORIES} from '../../domain/categories';
import type {Findings} from '../findings';
import leanings from '../lexicon/leanings/categories.json';
import {remembering} from '../text/memo';
import type {Term} from '../text/terms';
import {weighDetails} from './detail-cues';
import {Evidence} from './evidence';
import {type Sign, signsIn} from './leanings';
import {weighMoney} from './money-cues';
import {weighShape} from './shape-cues';
import {openingSigns, termSigns} from './term-signs';
import {weighWords} from './word-cues';

/** "unclear" is a line that no reader could file. */
export const OUTCOMES = [...CATEGORIES, 'unclear'] as const;

const CUE_LEVELS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 7, 15, 30];
const LEAD_LEVELS = [0, 0.5, 1, 2, 3];
const LENGTH_LEVELS = [2, 3, 5, 8, 12, 20];

interface Level {
  least: number;
  sign: Sign;
}

const signNamed = signsIn(leanings, OUTCOMES);
const signsOfTerm = remembering((term: Term) => termSigns(term).map(signNamed));
const rolesOfTerm = remembering((term: Term) =>
  signsOfTerm(term).filter(({name}) => name.startsWith('role:')),
);
const signsOfOpening = remembering((term: Term) =>
  openingSigns(term).map(signNamed),
);

// A score shows every level that it reaches, so more of it never counts for less.
const levelSigns = (name: string, levels: number[]): Level[] =>
  levels.map(least => ({least, sign: signNamed(`${name}>=${least}`)}));
const CUE_SIGNS = CATEGORIES.map(category => ({
  category,
  levels: levelSigns(`cue:${category}`, CUE_LEVELS),
  leads: levelSigns(`cue:${category} leads`, LEAD_LEVELS),
}));
const LENGTH_SIGNS = levelSigns('found:length', LENGTH_LEVELS);

const found = remembering((name: string) => signNamed(`found:${name}`));

export const evidenceOf = (findings: Findings): Evidence => {
  const evidence = new Evidence();
  weighWords(findings, evidence);
  weighShape(findings, evidence);
  weighDetails(findings, evidence);
  weighMoney(findings, evidence);
  return evidence;
};

/** Everything about a sentence that bears on its category: its words, what the readers found, and the rules' cues. */
export const signsOf = (findings: Findings, evidence: Evidence): Sign[] => {
  const {sentence, lessons, amount, movement} = findings;
  const {tokens} = sentence;
  const signs: Sign[] = [];
  const show = (sign: Sign): void => {
    if (sign.listedIn !== signs) {
      sign.listedIn = signs;
      signs.push(sign);
    }
  };
  const showIf = (holds: unknown, name: string): unknown =>
    holds && show(found(name));
  const showLevels = (levels: Level[], score: number): void => {
    for (let at = 0; score >= (levels[at]?.least ?? Infinity); at += 1) {
      signs.push((levels[at] as Level).sign);
    }
  };

  const isOverruling =
    lessons.words.length > 0 && lessons.words[0]?.category !== 'money';
  for (const token of tokens) {
    if (!(isOverruling && lessons.tokens.includes(token))) {
      // Which month or unit a reader took says nothing of the category.
      (token.claimed ? rolesOfTerm : signsOfTerm)(token.term).forEach(show);
      showIf(token.tense === 'future', 'future');
    }
  }
  if (tokens[0]) {
    signsOfOpening(tokens[0].term).forEach(show);
  }
  showIf(true, sentence.past ? 'past' : 'present');
  showIf(findings.dates.length > 0, 'date');
  showIf(findings.hasDeadline, 'deadline');
  showIf(findings.hasClockTime, 'clock');
  showIf(findings.measurement, 'measurement');
  showIf(findings.sets.length > 0, 'sets');
  showIf(findings.distanceM, 'distance');
  showIf(findings.durationSec, 'duration');
  showIf(findings.isGuess, 'guess');
  showIf(true, movement.direction);
  showIf(true, movement.state);
  if (amount) {
    showIf(
      true,
      `${movement.state} ${findings.support} ${
        amount.currency ? 'price' : 'figure'
      }`,
    );
  }
  showLevels(LENGTH_SIGNS, tokens.length);
  const scores = CATEGORIES.map(category => evidence.scoreOf(category));
  CUE_SIGNS.forEach(({levels}, at) => showLevels(levels, scores[at] ?? 0));
  const best = Math.max(...scores);
  const leader = scores.indexOf(best);
  scores[leader] = 0;
  showLevels(CUE_SIGNS[leader]?.leads ?? [], best - Math.max(...scores));
  return signs;
};
