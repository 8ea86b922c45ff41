import {answers, type Sentence} from './answers';

/** The VM cannot read files, so check-hermes.mjs puts these before the bundle. */
declare const SENTENCES: Sentence[];
declare const print: (text: string) => void;

print(JSON.stringify(answers(SENTENCES)));
