import type {Day} from '../domain/calendar';
import type {Category} from '../domain/categories';
import type {Language} from '../domain/language';
import type {
  EntryDetails,
  Exercise,
  ExerciseSet,
  LearnedWord,
  TransactionType,
  Wallet,
} from '../domain/records';
import type {WalletMention} from '../domain/wallet-choice';

export interface ReadingContext {
  today: Day;
  /** The interface language. It only breaks ties: both languages are always read. */
  language: Language;
  /** The user's answer: details are read as they would be under this category. */
  category?: Category;
  /** What the user has taught, by folded word or phrase. */
  learned?: ReadonlyMap<string, LearnedWord>;
  /** The wallets in use, so that a sentence can name one, or say "kr" and mean theirs. */
  wallets?: readonly Pick<Wallet, 'id' | 'name' | 'currency'>[];
  customExercises?: readonly Pick<Exercise, 'id' | 'name'>[];
}

export interface Reading
  extends Pick<
    EntryDetails,
    | 'date'
    | 'deadline'
    | 'durationSec'
    | 'distanceM'
    | 'amountCents'
    | 'currency'
    | 'client'
    | 'mood'
    | 'targetKind'
    | 'healthKind'
    | 'measure'
    | 'measureUnit'
    | 'measureValue'
    | 'diastolic'
  > {
  category: Category;
  confidence: number;
  /** The three likeliest categories, best first. */
  choices: Category[];
  /** Set only under Money, when an amount has moved, so that a transaction is due. */
  type: TransactionType | null;
  /** The way the money goes, or would: for a bill, a debt, or a payment with no amount. */
  direction: TransactionType;
  /** Under Money: true for a bill, debt or awaited refund, with or without an amount. */
  unpaid: boolean;
  /** Under Work: the time or the work is behind the writer, so it is no task. */
  done: boolean;
  /** The money category: a built-in id, or a name that the user taught. */
  group: string | null;
  subcategory: string | null;
  /** Where the money was paid from or into; of a transfer, where it left. */
  wallet: WalletMention | null;
  toWallet: WalletMention | null;
  sets: ExerciseSet[];
}
