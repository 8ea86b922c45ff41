import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const read = path => readFileSync(resolve(ROOT, path), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(resolve(ROOT, folder), {recursive: true})
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

export const emptyBuildFolder = name => {
  const folder = join(ROOT, 'build', name);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  return folder;
};

/** Gives the program's output; when it fails, the error holds all that it printed. */
export const run = (program, args) =>
  new Promise((done, fail) =>
    execFile(program, args, {cwd: ROOT, maxBuffer: 2 ** 28}, (error, stdout) =>
      error ? fail(new Error(`${error.message}\n${stdout}`)) : done(stdout),
    ),
  );

export const reactNative = args =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** Hermes's packages hold one build of each tool for each system. */
export const hermesTool = (folder, name) => {
  const system = {darwin: 'osx', linux: 'linux64', win32: 'win64'};
  const file = process.platform === 'win32' ? `${name}.exe` : name;
  const builds = `${system[process.platform]}-bin`;
  return join(ROOT, 'node_modules', folder, builds, file);
};

/** Their Linux builds are for x86-64 only. */
export const HERMES_RUNS_HERE =
  process.platform !== 'linux' || process.arch === 'x64';
