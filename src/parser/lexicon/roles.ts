import type {Category} from '../../domain/categories';
import type {Group, Subcategory} from '../../domain/money-groups';
import type {HealthKind, Measure, WalletKind} from '../../domain/records';

type Purpose = Group | Subcategory;

/** Roles of words that say what a sentence is about. These can be taught. */
export interface TopicRoles extends Record<Category, `${number}`> {
  /** Something bought, or a source of income, by its subcategory or group. */
  expense: Purpose;
  income: Purpose;
  /** A place, brand or hint: it gives the purpose only when no thing is named. */
  shop: Purpose;
  /** Whom or what a purchase is for, which outweighs what it is: "for the cat". */
  destined: Purpose;
  /** A hint that says little by itself: "ticket", "subscription". */
  generic: true;
  /** Marks something that arrives as a bill and may still be due. */
  bill: true;
  /** A quote's or an invoice's figure is not money that has moved. */
  paperwork: 'quote' | 'invoice';
  /** Beside a large figure, it makes a quote of it. */
  offer: true;
  /** Money lent or borrowed, which is no gift. */
  loan: true;
  /** After "to", another account of the writer's: "to personal". */
  own: true;
  /** Someone whose payments come in. */
  payer: true;
  /** Marks a thing as one that is sold on, or the one who buys it: "old", "buyer". */
  secondHand: true;
  /** Nobody that the writer knows: "someone", "a man". */
  stranger: true;
  /** An everyday verb that may bring money in. */
  gaining: 'made' | 'won';
  person: true;
  mood: `${number}`;
  sport: true;
  /** An id of the catalogue. */
  exercise: string;
  /** A race of known length, in metres. */
  race: `${number}`;
  /** A sport whose "m" is metres even in small numbers. */
  inLanes: true;
  /** A contest, which is noted beforehand unless it has a result. */
  fixture: true;
  /** Turns sport into something watched. */
  spectator: true;
  healthKind: HealthKind;
  measure: Measure;
  /** A verb that opens a to-do. */
  task: true;
  /** Suggests a kind of entry when it opens the sentence: "idea: ...". */
  heading: Category;
  /** A category's own name, which chooses it when a colon follows: "work: ...". */
  declares: Category;
  /** The number after it is a name or a size: "room 12". */
  label: true;
  /** The length beside it is not one that was covered. */
  dimension: true;
  /** The time beside it is a pace. */
  pace: true;
  /** The pounds beside it are body weight. */
  slimming: true;
  /** Comes before a client's name. */
  client: true;
  /** What is done with a client, whose name may follow. */
  dealing: true;
  tense: 'past' | 'future' | 'none';
  /** An everyday word, listed so that it is not read as foreign or as a slip. */
  plain: true;
}

/** Roles of the words that hold a sentence together. */
interface GrammarRoles {
  stop: true;
  /** Says nothing: a sentence of these alone is asked about. */
  filler: true;
  self: true;
  possessive: true;
  pronoun: 'person' | 'thing';
  article: 'definite' | 'indefinite';
  copula: true;
  /** Comes before a past participle. */
  auxiliary: true;
  /** An auxiliary whose subject is somebody else: "ha", "hanno". */
  thirdPerson: true;
  negation: true;
  /** What follows has still to be done: "must", "will", "va". */
  modal: true;
  and: true;
  contrast: true;
  /** Opens a supposition: "if". */
  supposing: true;
  of: true;
  from: true;
  to: true;
  in: true;
  for: true;
  with: true;
  /** Comes before a unit price or a load. */
  at: true;
  /** Says where a thing is. */
  place: true;
  about: true;
  /** Ends a clause. */
  pause: true;
  correction: 'surely' | 'perhaps';

  /** Weighs for Goals, and yields to a negation. */
  intention: `${number}`;

  number: `${number}`;
  scale: `${number}`;
  ordinal: `${number}`;
  ordinalSuffix: true;
  fraction: `${number}`;
  point: true;
  /** Joins cents to a price that has no currency: "quattro e cinquanta". */
  beforeCents: true;
  times: true;
  over: true;

  /** Days from today. */
  day: `${number}`;
  weekday: `${number}`;
  month: `${number}`;
  /** A weekday, month, number or unit that is also an everyday word. */
  ambiguous: true;
  period: 'days' | 'weeks' | 'fortnights' | 'months' | 'years';
  /** A yearly day that can be a deadline, as MM-DD. */
  feast: string;
  which: 'last' | 'this' | 'next';
  endOf: true;
  /** Today, unless another day follows: "EOD Tuesday". */
  endOfDay: true;
  on: true;
  deadline: 'by' | 'due' | 'until';
  ago: true;
  hence: true;
  every: true;
  /** Makes the time before it an offset: "10 minutes late". */
  offset: true;
  rescheduled: true;
  /** Comes before a clock time. */
  clock: true;
  /** An hour with a name: "noon". */
  hour: `${number}`;
  /** Minutes from the hour that follows: "half past". */
  pastHour: `${number}`;
  /** Comes before the minutes that an hour lacks: "le otto meno dieci". */
  short: true;
  between: true;
  meridiem: 'am' | 'pm' | 'either';

  /** Units, in seconds, metres and kilos. */
  seconds: `${number}`;
  metres: `${number}`;
  kilos: `${number}`;
  /** A whole duration in one word, in seconds. */
  lasts: `${number}`;
  /** Any other unit or counted thing, whose number is no price. */
  unit: true;
  sets: true;
  reps: true;

  /** An ISO code, or all that the word may stand for, parted by spaces. */
  currency: string;
  /** A currency only where nothing else makes sense: "65e". */
  maybeCurrency: string;
  /** A letter that is a currency when glued to the front of a price: "R350". */
  currencyLetter: string;
  /** A hundredth of this currency, or of `any`. */
  cent: string;
  /** A word that is a whole amount: "tenner". */
  banknote: `${number}`;
  each: true;
  /** "Per litre": the figure before it is a unit price. */
  per: true;
  total: true;
  /** The figure after it, or before it, is not what was paid. */
  asideNext: true;
  asidePrevious: true;
  /** The figure may not be the writer's own share. */
  shared: true;
  spend: 'paid' | 'bought' | 'handed' | 'returned';
  receive: 'surely' | 'perhaps';
  /** A verb of receiving that is said of a bill too. */
  arrival: true;
  /** A verb that brings money in when it is done to the writer. */
  give: true;
  /** A verb that takes money out of a wallet, or a thing off a shelf. */
  take: true;
  /** A verb that gives back, so that whoever else does it pays the writer. */
  repay: true;
  /** After a figure, how it left the writer: "20 poorer", "130 up". */
  outcome: 'worse' | 'better';
  toMe: 'before' | 'after';
  transfer: 'move' | 'withdraw' | 'deposit' | 'internal';
  /** After a figure that is taken, it makes a withdrawal: "took 50 out". */
  outward: true;
  /** Both a card and the machine that takes it: "bancomat". */
  dispenser: true;
  wallet: WalletKind;
  walletId: string;
  /** Money that has still to go out or come in. */
  owed: 'out' | 'in' | 'either';

  /** A price that was only seen, or money that was only talked about. */
  unspent: 'surely' | 'perhaps';
}

export type Roles = TopicRoles & GrammarRoles;
export type Role = keyof Roles;

/** Everything that a word or phrase can mean. */
export type Senses = Readonly<Partial<Roles>>;
