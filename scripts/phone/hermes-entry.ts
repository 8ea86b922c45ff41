import {answers, type Inputs} from './answers';

/** The VM cannot read files, so check-hermes.mjs puts these before the bundle. */
declare const INPUTS: Inputs;
declare const print: (text: string) => void;

// The VM says nothing of a rejected promise, and exits with 0.
answers(INPUTS)
  .catch((error: Error) => ({failure: error.stack}))
  .then(outcome => print(JSON.stringify(outcome)));
