import type {Role, Roles, Senses, TopicRoles} from './roles';

/**
 * Word lists by role, and by value where the role has one. Entries are folded
 * and parted by white space; `_` joins a phrase, and `pa(y|id)` is two entries.
 */
export type Vocabulary = {
  [R in Role]?: Roles[R] extends string
    ? Partial<Record<Roles[R], string>>
    : string;
};

const TOPICS: Record<keyof TopicRoles, true> = {
  life: true,
  money: true,
  note: true,
  training: true,
  goals: true,
  work: true,
  health: true,
  expense: true,
  income: true,
  shop: true,
  destined: true,
  generic: true,
  pace: true,
  slimming: true,
  bill: true,
  paperwork: true,
  loan: true,
  own: true,
  offer: true,
  fixture: true,
  payer: true,
  secondHand: true,
  stranger: true,
  gaining: true,
  person: true,
  mood: true,
  sport: true,
  exercise: true,
  race: true,
  inLanes: true,
  spectator: true,
  healthKind: true,
  measure: true,
  task: true,
  heading: true,
  declares: true,
  label: true,
  dimension: true,
  client: true,
  dealing: true,
  tense: true,
  plain: true,
};

export const isGrammar = (senses: Senses): boolean =>
  Object.entries(senses).some(([role, value]) => value && !(role in TOPICS));
