import {
  CATEGORIES,
  type Category,
  FILING_CONFIDENCE,
} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Reading} from '../reading';
import {type Cue, cueIf} from './cue';
import {moneyCues} from './money-cues';
import {detailCues, isMereTalk, shapeCues} from './shape-cues';
import {wordCues} from './word-cues';

type Verdict = Pick<Reading, 'category' | 'confidence' | 'choices'>;

/** Each further cue for a category counts this much of the one before. */
const FADING = 0.5;
/** With less evidence than this, nothing is filed. */
const LEAST_EVIDENCE = 0.85;
/** The lead over the runner-up at which a sentence is filed. */
const FILING_LEAD = 0.35;
/** Every diary line is full of people and feelings, so together they weigh no more than this. */
const EVERYDAY_LIFE = 2.9;
const IN_DOUBT = 0.6;
/** Orders the choices when the sentence gives no reason to. */
const PRIOR: Record<Category, number> = {
  note: 0.06,
  life: 0.05,
  work: 0.04,
  money: 0.03,
  health: 0.02,
  training: 0.01,
  goals: 0,
};

const lessonCues = (findings: Findings): Cue[] => {
  const {
    lessons: {
      words: [latest],
      share,
    },
    support,
    setting,
  } = findings;
  if (!latest) {
    return [];
  }
  // "Coffee with Anna" is no expense, however often coffee was one.
  const isIncidental =
    latest.category === 'money' &&
    (share < 1 || setting.past) &&
    support !== 'sure';
  const isUnspent =
    latest.category === 'money' &&
    (findings.movement.state === 'unspent' || findings.sentence.has.intention);
  return cueIf(
    !isIncidental && !isUnspent,
    latest.category,
    share === 1 ? 14 : 1 + 7 * share,
  );
};

const scoreOf = (category: Category, cues: Cue[]): number => {
  const weights = cues
    .filter(cue => cue[0] === category)
    .map(cue => cue[1])
    .sort((a, b) => b - a);
  const score = weights.reduce(
    (sum, weight, rank) => sum + weight * FADING ** rank,
    0,
  );
  return (
    PRIOR[category] +
    (category === 'life' && (weights[0] ?? 0) < 3
      ? Math.min(score, EVERYDAY_LIFE)
      : score)
  );
};

const confidenceOf = (score: number, lead: number): number => {
  if (score < LEAST_EVIDENCE) {
    return 0.2 + (0.4 * score) / LEAST_EVIDENCE;
  }
  return lead < FILING_LEAD
    ? 0.5 + (0.19 * lead) / FILING_LEAD
    : 0.99 - (0.99 - FILING_CONFIDENCE) * Math.exp((FILING_LEAD - lead) / 2);
};

export const classify = (findings: Findings): Verdict => {
  const cues = isMereTalk(findings)
    ? []
    : [
        ...wordCues(findings),
        ...shapeCues(findings),
        ...detailCues(findings),
        ...moneyCues(findings),
        ...lessonCues(findings),
      ];
  const ranked = CATEGORIES.map(category => ({
    category,
    score: scoreOf(category, cues),
  })).sort((a, b) => b.score - a.score);
  const {category = 'note', score = 0} = ranked[0] ?? {};
  const confidence = confidenceOf(score, score - (ranked[1]?.score ?? 0));

  const isGuess = category === 'money' && findings.isGuess;
  return {
    category,
    confidence:
      Math.round(
        100 * (isGuess ? Math.min(confidence, IN_DOUBT) : confidence),
      ) / 100,
    choices: ranked.slice(0, 3).map(it => it.category),
  };
};
