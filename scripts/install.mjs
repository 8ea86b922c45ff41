// Installs the dependencies if they are missing or out of date, so that any command can be the first.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';

// `npm pack` leaves package-lock.json out of its tarball.
const locked = existsSync('package-lock.json');
const wanted = createHash('sha256')
  .update(readFileSync(locked ? 'package-lock.json' : 'package.json'))
  .digest('hex');

const runOnce = (stampName, command) => {
  const stamp = `node_modules/${stampName}`;
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted) {
    execSync(command, {stdio: 'inherit'});
    writeFileSync(stamp, wanted);
  }
};

const install = locked ? 'npm ci' : 'npm install --no-package-lock';
runOnce('.installed-from', `${install} --include=dev --ignore-scripts`);

// SQLite for Node can take minutes to compile, and only the tests and benchmarks need it.
if (process.argv.includes('--addons')) {
  runOnce('.built-from', 'npm rebuild');
}
