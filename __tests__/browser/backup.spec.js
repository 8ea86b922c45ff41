const {randomBytes} = require('node:crypto');
const {readFile} = require('node:fs/promises');

const {expect, expectAccessible, test} = require('./journal');

const SENTENCES = [
  'Spent 23 euros on fuel',
  '40-minute run in the park',
  'send the quote to the client by Friday',
  'doctor appointment tomorrow',
  'blue',
];

const file = (name, content) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

const pick = async (app, testID, ...files) => {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(testID);
  await (await chooser).setFiles(files);
};

/** Taps, and gives the files that the browser then saves. */
const download = async (app, testID, count) => {
  const downloads = [];
  app.page.on('download', it => downloads.push(it));
  await app.tap(testID);
  await expect.poll(() => downloads.length).toBe(count);
  return Promise.all(
    downloads.map(async it =>
      file(it.suggestedFilename(), await readFile(await it.path())),
    ),
  );
};

test('acceptance 10: five entries survive a reinstall, and a corrupt file is refused', async ({
  app,
  reinstall,
}) => {
  for (const sentence of SENTENCES) {
    await app.say(sentence);
  }
  await expect(app.id('entry-bubble')).toHaveCount(SENTENCES.length);
  const bubbles = await app.id('entry-bubble').allTextContents();
  await app.tap('open-settings');
  await expect(app.id('backup-export')).toContainText('Never exported');
  const [json] = await download(app, 'backup-export', 1);
  expect(json.name).toBe('life-journal-2027-01-11.json');
  await expect(app.id('backup-export')).toContainText('11 Jan 2027');

  const fresh = await reinstall();
  await fresh.tap('open-settings');
  await pick(fresh, 'backup-import', json);
  await expect(fresh.id('backup-comparison')).toContainText('Entries05');
  await expectAccessible(fresh.page);
  await fresh.tap('backup-import-confirm');
  await expect(fresh.id('backup-import-done')).toBeVisible();

  await pick(
    fresh,
    'backup-import',
    file(json.name, json.buffer.subarray(0, 900)),
  );
  await expect(fresh.id('problem')).toContainText('cut short');
  await expect(fresh.id('backup-import-done')).toHaveCount(0);
  await fresh.tap('back');
  await expect(fresh.id('entry-bubble')).toHaveText(bubbles);
  await fresh.restart();
  await expect(fresh.id('entry-bubble')).toHaveText(bubbles);
});

test('a receipt travels in the zip, and the JSON alone says that it is missing', async ({
  app,
  reinstall,
}) => {
  const receipt = file('receipt.pdf', randomBytes(600_000));
  const bubble = await app.say(SENTENCES[0]);
  await bubble.getByText('€23.00').click();
  await pick(app, 'attach-pdf', receipt);
  await expect(app.id('attachment')).toBeVisible();
  await app.save();
  await app.tap('open-settings');
  const [json, zip] = await download(app, 'backup-export', 2);

  const fresh = await reinstall();
  await fresh.tap('open-settings');
  await pick(fresh, 'backup-import', json);
  await fresh.tap('backup-import-confirm');
  await expect(fresh.id('backup-import-done')).toContainText(
    '1 attached file is missing',
  );

  await pick(fresh, 'backup-import', zip);
  await download(fresh, 'backup-export-first', 1);
  await expect(fresh.id('backup-export-done')).toContainText('left out');
  await fresh.tap('backup-import-confirm');
  await expect(fresh.id('backup-import-done')).toHaveText(
    'The backup has been imported.',
  );
  const [, again] = await download(fresh, 'backup-export', 2);
  expect(again.buffer.includes(receipt.buffer)).toBe(true);
});
