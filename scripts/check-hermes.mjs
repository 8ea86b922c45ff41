// Checks that the parser, the money code and the backup answer on the Hermes VM as they do on Node.
import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {require as requireTypeScript} from 'tsx/cjs/api';
import {
  emptyBuildFolder,
  filesUnder,
  HERMES_RUNS_HERE,
  hermesTool,
  reactNative,
  read,
  ROOT,
  run,
} from './phone/tools.mjs';

const sentences = filesUnder('__tests__/parser/sentences', /\.jsonl$/)
  .flatMap(path => read(path).split('\n'))
  .filter(line => line.trim())
  .map(line => JSON.parse(line))
  .map(({text, language, today}) => ({text, language, today}));
assert.ok(sentences.length > 0, 'There are no sentences to read.');

const load = path => requireTypeScript(path, import.meta.url);
const {bareBackup} = load('../__tests__/backup/bare-backup.ts');
const inputs = {sentences, backupJson: JSON.stringify(bareBackup())};

const answersOnHermes = async () => {
  const bundle = join(emptyBuildFolder('hermes'), 'answers.js');
  await reactNative([
    ...['bundle', '--platform', 'android', '--dev', 'false'],
    ...['--config', join(ROOT, 'scripts/phone/metro.hermes.config.js')],
    // This VM is older than the phone's: it has no classes or block scoping.
    ...['--unstable-transform-profile', 'default', '--minify', 'false'],
    ...['--entry-file', 'scripts/phone/hermes-entry.ts'],
    ...['--bundle-output', bundle],
  ]);
  const input = `var INPUTS = ${JSON.stringify(inputs)};\n`;
  writeFileSync(bundle, input + read(bundle));
  const hermes = hermesTool('hermes-engine-cli', 'hermes');
  const outcome = JSON.parse(await run(hermes, ['-w', bundle]));
  assert.ok(Array.isArray(outcome), outcome.failure);
  return outcome;
};

if (HERMES_RUNS_HERE) {
  const expected = await load('./phone/answers.ts').answers(inputs);
  assert.deepEqual(await answersOnHermes(), expected);
  console.log(
    `ok    ${expected.length} answers, ${sentences.length} of them the parser's, are the same on Hermes`,
  );
} else {
  console.warn('skip  Hermes has no build for this machine');
}
