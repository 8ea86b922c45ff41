import en from '../../src/locales/en/lists';
import it from '../../src/locales/it/lists';
import {fileSentence} from '../../src/store/chat/chat.effects';
import {freshJournal, setNow} from '../support/journal';
import {listed} from './listed';

describe.each(Object.entries({en, it}))('in %s', (language, strings) => {
  test.each(['life', 'note', 'goals', 'health'])(
    'the sentence that an empty %s list suggests lands in it',
    async category => {
      setNow('2027-01-11T09:00');
      const journal = await freshJournal();
      const text = strings[category].example;
      await fileSentence(journal, {text, language});
      expect(await listed(journal, category)).toMatchObject([{entry: {text}}]);
    },
  );
});
