// Installs the dependencies if they are missing or out of date, so that any command can be the first.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';

// `npm pack` leaves package-lock.json out of its tarball.
const locked = existsSync('package-lock.json');
const STAMP = 'node_modules/.installed-from';
const wanted = createHash('sha256')
  .update(readFileSync(locked ? 'package-lock.json' : 'package.json'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  execSync(
    locked
      ? 'npm ci --include=dev'
      : 'npm install --include=dev --no-package-lock',
    {stdio: 'inherit'},
  );
  writeFileSync(STAMP, wanted);
}
