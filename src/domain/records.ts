import type {Day} from './calendar';
import type {Category} from './categories';

/** An ISO 8601 instant. Only moments of writing are instants; the rest are days. */
export type Instant = string;
/** A positive decimal with up to ten places, such as "0.925". */
export type Rate = string;

export const QUESTIONS = ['category', 'amount', 'wallet', 'transfer'] as const;
export type Question = (typeof QUESTIONS)[number];

export const TARGET_KINDS = [
  'amount',
  'distance',
  'duration',
  'percent',
] as const;
export type TargetKind = (typeof TARGET_KINDS)[number];

export const HEALTH_KINDS = [
  'visit',
  'medicine',
  'symptom',
  'measurement',
  'sleep',
] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

export const MEASURE_UNITS = {
  weight: ['kg', 'lb'],
  pressure: ['mmHg'],
  temperature: ['°C', '°F'],
  glucose: ['mg/dL', 'mmol/L'],
} as const;
export type Measure = keyof typeof MEASURE_UNITS;
export type MeasureUnit = (typeof MEASURE_UNITS)[Measure][number];

/** What the forms of Life, Note, Goals, Work and Health keep on the entry itself. */
export interface EntryDetails {
  date: Day | null;
  deadline: Day | null;
  durationSec: number | null;
  distanceM: number | null;
  amountCents: number | null;
  /** The currency that the sentence named. */
  currency: string | null;
  /** From 1, the worst, to 5. */
  mood: number | null;
  pinned: boolean;
  starred: boolean;
  /** The day a reminder or task was ticked, or a goal reached. */
  doneOn: Day | null;
  /** Which of amountCents, distanceM and durationSec a goal aims at; percent aims at 100. */
  targetKind: TargetKind | null;
  /** A goal's progress, in its target's unit. */
  progress: number | null;
  client: string | null;
  /** The job that a task is tied to. */
  jobId: string | null;
  healthKind: HealthKind | null;
  measure: Measure | null;
  measureUnit: MeasureUnit | null;
  /** The reading; of blood pressure, the upper number. */
  measureValue: number | null;
  diastolic: number | null;
}

export interface Entry extends EntryDetails {
  id: string;
  /** The sentence as written. Of an entry made by a form, its text. */
  text: string;
  /** The edited text, where it differs from the sentence. */
  body: string | null;
  origin: 'chat' | 'form';
  category: Category;
  confidence: number;
  status: 'confirmed' | 'pending';
  /** What a pending entry waits for. */
  question: Question | null;
  /** The likeliest categories, best first, while the category is in question. */
  choices: Category[] | null;
  createdAt: Instant;
  /** The local day of createdAt, kept so that a change of time zone moves nothing. */
  writtenOn: Day;
  /** The transaction, session or job that the entry became. */
  linkedId: string | null;
  /** How a bill or a debt will be booked once it is paid. */
  plan: PaymentPlan | null;
}

export interface PaymentPlan
  extends Pick<Transaction, 'type' | 'categoryName' | 'subcategory'> {
  /** Only a wish: by then the wallet may be gone or archived. */
  walletId: string | null;
}

export const WALLET_KINDS = ['account', 'savings', 'card', 'cash'] as const;
export type WalletKind = (typeof WALLET_KINDS)[number];

export interface Wallet {
  id: string;
  name: string;
  kind: WalletKind;
  currency: string;
  openingCents: number;
  rateToBase: Rate;
  archived: boolean;
}

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export interface Transaction {
  id: string;
  type: TransactionType;
  amountCents: number;
  walletId: string;
  toWalletId: string | null;
  /** What the target wallet received, where its currency differs. */
  toAmountCents: number | null;
  categoryName: string;
  subcategory: string | null;
  date: Day;
  note: string;
  entryId: string | null;
  subscriptionId: string | null;
  jobId: string | null;
  /** The wallet's rate when the transaction was saved. */
  rateToBase: Rate;
}

export const ATTACHMENT_KINDS = ['image', 'pdf'] as const;

/** A file in the app's own folder. */
export interface StoredFile {
  kind: (typeof ATTACHMENT_KINDS)[number];
  /** Relative to the app's folder, which iOS moves on updates. */
  localUri: string;
  fileName: string;
  sizeBytes: number;
}

export interface Attachment extends StoredFile {
  id: string;
  transactionId: string;
  addedAt: Instant;
}

export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Subscription {
  id: string;
  name: string;
  amountCents: number;
  walletId: string;
  subcategory: string | null;
  frequency: Frequency;
  startDate: Day;
  nextDue: Day;
  active: boolean;
}

/** What the user taught the parser about one folded word or subcategory name. */
export interface LearnedWord {
  word: string;
  category: Category;
  categoryName: string | null;
  subcategory: string | null;
  uses: number;
  lastUsed: Instant;
}

export const MUSCLES = [
  'chest',
  'back',
  'legs',
  'shoulders',
  'arms',
  'core',
  'full',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export interface Exercise {
  id: string;
  /** Of a built-in exercise, the English name; the catalogue has the others. */
  name: string;
  muscle: Muscle;
  custom: boolean;
  /** Deleted from the catalogue, and kept for the sessions that used it. */
  archived: boolean;
}

export interface Routine {
  id: string;
  name: string;
  exerciseIds: string[];
}

export interface WorkoutSession {
  id: string;
  date: Day;
  durationSec: number | null;
  distanceM: number | null;
  note: string;
  routineId: string | null;
  entryId: string | null;
}

export interface ExerciseSet {
  /** Null where a sentence gave sets and named no exercise. */
  exerciseId: string | null;
  reps: number;
  /** To one decimal; 0 is body weight. */
  weightKg: number;
}

export interface SetLog extends ExerciseSet {
  id: string;
  sessionId: string;
  order: number;
}

export interface Job {
  id: string;
  title: string;
  client: string;
  currency: string;
  costCents: number;
  earningsCents: number;
  progress: number;
  deadline: Day | null;
  status: 'open' | 'done';
  doneOn: Day | null;
}

export const TIMER_STATES = ['idle', 'running', 'paused'] as const;

export interface Timer {
  id: string;
  name: string;
  state: (typeof TIMER_STATES)[number];
  startedAt: Instant | null;
  accumulatedSec: number;
  /** Time handed to a form by Finish, held until that form is saved or left. */
  handedOverSec: number;
}

/** The settings that belong with the records, and so live beside them. */
export interface Profile {
  baseCurrency: string;
  defaultWalletId: string;
}
