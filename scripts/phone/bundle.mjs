import assert from 'node:assert/strict';
import {join, relative} from 'node:path';
import {
  emptyBuildFolder,
  HERMES_RUNS_HERE,
  hermesTool,
  reactNative,
  read,
  ROOT,
  run,
} from './tools.mjs';

// The scripted recognizer and every other stand-in live under __tests__.
const NOT_FOR_PHONES = /^(__tests__|web|scripts)[\\/]|^src.*\.web\.tsx?$/;

/** Builds the release bundle as the native build does, down to Hermes bytecode. */
export const checkBundle = async platform => {
  const folder = emptyBuildFolder(`phone/${platform}`);
  const bundle = join(folder, 'index.js');
  await reactNative([
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false', '--assets-dest', folder],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  ]);

  const sources = JSON.parse(read(`${bundle}.map`)).sources.map(path =>
    relative(ROOT, path),
  );
  assert.ok(sources.includes('index.js'));
  assert.deepEqual(
    sources.filter(path => NOT_FOR_PHONES.test(path)),
    [],
  );

  if (!HERMES_RUNS_HERE) {
    console.warn(
      `hermesc has no build for this machine: ${platform} skips it.`,
    );
    return;
  }
  await run(hermesTool('hermes-compiler/hermesc', 'hermesc'), [
    ...['-O', '-w', '-emit-binary'],
    ...['-out', join(folder, 'index.hbc'), bundle],
  ]);
};
