// Files and re-files sentences until it is killed, and prints each step once it is acknowledged.
import {writeSync} from 'node:fs';

import {fileSentence} from '../../src/store/chat/chat.effects';
import {openJournal} from '../../src/store/journal/journal.effects';
import {edit} from '../support/editing';
import {nodeDriver} from '../support/node-driver';

const print = line => writeSync(1, `${line}\n`);
const SENTENCES = ['Spent 23 euros on fuel', 'bench press 3x8 60kg', 'blue'];

const run = async path => {
  print('opening');
  const journal = await openJournal(
    nodeDriver(path),
    {remove: async () => {}},
    'en',
  );
  print('open');
  for (let step = 0; ; step++) {
    const {id} = await fileSentence(journal, {
      text: SENTENCES[step % 3],
      language: 'en',
    });
    print(`filed ${id}`);
    if (step % 2 === 0) {
      await edit(journal, id, {
        category: step % 4 ? 'money' : 'training',
        amountCents: 100,
        text: 'edited',
      });
      print(`edited ${id}`);
    }
  }
};

run(process.argv[2]);
