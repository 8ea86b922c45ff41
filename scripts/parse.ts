// Reads {text, language, today} lines from standard input, and prints a reading for each.
import {createInterface} from 'node:readline';

import {type ReadingContext, readSentence} from '../src/parser';

createInterface({input: process.stdin}).on('line', line => {
  if (line.trim()) {
    const {text, ...context}: ReadingContext & {text: string} =
      JSON.parse(line);
    const reading = readSentence(text, context);
    const sets = reading.sets.map(({reps, weightKg}) => [reps, weightKg]);
    console.log(
      JSON.stringify({...reading, sets: sets.length > 0 ? sets : null}),
    );
  }
});
