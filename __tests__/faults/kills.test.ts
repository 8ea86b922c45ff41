import {execFileSync, spawn} from 'node:child_process';
import {join} from 'node:path';
import fc from 'fast-check';

import {createTempFiles} from '../support/device-files';
import {expectSound} from '../support/soundness';
import {nodeDriver} from '../support/node-driver';

const WRITER = 'build/busy-writer.js';
const KILLS = 200;

/** Gives the lines that the writer printed before it died. */
const killAfter = (path, signal, delay) =>
  new Promise((resolve, reject) => {
    const writer = spawn(process.execPath, [WRITER, path], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    let printed = '';
    let timer;
    writer.stdout.on('data', data => {
      printed += data;
      if (printed.includes(signal)) {
        timer ??= setTimeout(() => writer.kill('SIGKILL'), delay);
      }
    });
    writer.on('close', (code, by) =>
      by === 'SIGKILL'
        ? resolve(printed.split('\n'))
        : reject(new Error(`The writer stopped with ${code}`)),
    );
  });

test(`killed at ${KILLS} random moments, the journal loses nothing acknowledged`, async () => {
  execFileSync('npx', [
    'esbuild',
    join(__dirname, 'busy-writer.ts'),
    '--bundle',
    '--platform=node',
    '--external:better-sqlite3',
    `--outfile=${WRITER}`,
    '--log-level=error',
  ]);
  const files = createTempFiles();
  const delays = fc.sample(fc.noBias(fc.nat(25)), {seed: 3, numRuns: KILLS});
  let acknowledged = 0;

  // Ten installs, each first killed while it creates its tables.
  const killInstall = async install => {
    const path = join(files.root, `${install}.sqlite`);
    const lines = [];
    for (const [round, delay] of delays
      .slice(install * 20, install * 20 + 20)
      .entries()) {
      // The next writer finds the file just as this one left it.
      lines.push(
        ...(await killAfter(
          path,
          round % 5 === 0 ? 'opening' : 'filed',
          delay,
        )),
      );
    }
    const driver = nodeDriver(path);
    const stored = await driver.execute('SELECT id, body FROM entries');
    const kept = new Set(
      stored.flatMap(({id, body}) => [`filed ${id}`, body && `edited ${id}`]),
    );
    const steps = lines.filter(line => /^(filed|edited) /.test(line));
    expect(steps.filter(step => !kept.has(step))).toEqual([]);
    await expectSound(driver.execute);
    await driver.close();
    acknowledged += steps.length;
  };

  try {
    for (let install = 0; install < KILLS / 20; install += 2) {
      await Promise.all([killInstall(install), killInstall(install + 1)]);
    }
  } finally {
    files.dispose();
  }
  expect(acknowledged).toBeGreaterThan(KILLS / 2);
}, 600_000);
