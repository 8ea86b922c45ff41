import {FILING_CONFIDENCE} from '../../domain/categories';
import type {Findings} from '../findings';
import type {Reading} from '../reading';
import {weighDetails} from './detail-cues';
import {Evidence} from './evidence';
import {weighMoney} from './money-cues';
import {isMereTalk, weighShape} from './shape-cues';
import {weighWords} from './word-cues';

type Verdict = Pick<Reading, 'category' | 'confidence' | 'choices'>;

/** With less evidence than this, nothing is filed. */
const LEAST_EVIDENCE = 0.85;
/** The lead over the runner-up at which a sentence is filed. */
const FILING_LEAD = 0.35;
const IN_DOUBT = 0.6;
const CERTAIN = 0.99;
/** A sentence of learned words alone goes where it was taught to, unless money has moved. */
const TAUGHT_WHOLE = 14;

const weighLessons = (
  {lessons: {words, share}, support, sentence, movement}: Findings,
  evidence: Evidence,
): void => {
  const latest = words[0];
  if (!latest) {
    return;
  }
  // "Coffee with Anna" is no expense, however often coffee was one.
  const isIncidental = (share < 1 || sentence.past) && support !== 'sure';
  const isUnspent = movement.state === 'unspent' || sentence.has.intention;
  evidence.addIf(
    latest.category !== 'money' || !(isIncidental || isUnspent),
    latest.category,
    share === 1 ? TAUGHT_WHOLE : 1 + (TAUGHT_WHOLE / 2) * share,
  );
};

/** Below the filing mark where cues are few or close; above it, rising with the lead. */
const confidenceOf = (score: number, lead: number): number => {
  if (score < LEAST_EVIDENCE) {
    return 0.2 + (0.4 * score) / LEAST_EVIDENCE;
  }
  return lead < FILING_LEAD
    ? 0.5 + (0.19 * lead) / FILING_LEAD
    : CERTAIN -
        (CERTAIN - FILING_CONFIDENCE) * Math.exp((FILING_LEAD - lead) / 2);
};

export const classify = (findings: Findings): Verdict => {
  const evidence = new Evidence();
  if (!isMereTalk(findings)) {
    weighWords(findings, evidence);
    weighShape(findings, evidence);
    weighDetails(findings, evidence);
    weighMoney(findings, evidence);
    weighLessons(findings, evidence);
  }
  const ranked = evidence.rank();
  const {category = 'note', score = 0} = ranked[0] ?? {};
  const confidence = confidenceOf(score, score - (ranked[1]?.score ?? 0));
  const isGuess = category === 'money' && findings.isGuess;
  return {
    category,
    confidence:
      Math.round(
        100 * (isGuess ? Math.min(confidence, IN_DOUBT) : confidence),
      ) / 100,
    choices: ranked.map(it => it.category),
  };
};
