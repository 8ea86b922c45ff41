import {LANGUAGES} from '../../src/domain/language';
import {lexicon} from '../../src/parser/lexicon/lexicon';
import {entryFor} from '../../src/parser/text/pieces';

test.each([...LANGUAGES, 'common'] as const)(
  'every entry in %s is written as the parser will meet it',
  part => {
    const unreachable = [...lexicon()[part].keys()].filter(
      entry => entryFor(entry.replace(/_/g, ' ')) !== entry,
    );
    expect(unreachable).toEqual([]);
  },
);

test.each(LANGUAGES)('%s has thousands of entries', language => {
  expect(lexicon()[language].size).toBeGreaterThan(5000);
});
