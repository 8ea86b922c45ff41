import type {Entry} from '../../../domain/records';

export interface QuestionProps {
  entry: Entry;
  /** Opens the Entry Editor. */
  onOpen(): void;
}
