export {lexiconKey, teachableWords} from './learning';
export {readSentence} from './read-sentence';
export type {Reading, ReadingContext, WalletMention} from './reading';
