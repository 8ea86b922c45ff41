export {lexiconKey, teachableWords} from './learning';
export {readSentence} from './read-sentence';
export type {Reading, ReadingContext} from './reading';
