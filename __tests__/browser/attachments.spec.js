const {expect, expectAccessible, test} = require('./journal');

const MEGABYTE = 1024 * 1024;

const pdf = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(bytes, '%PDF-1.4\n'),
});

const attach = async (app, source, file) => {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(`attach-${source}`);
  await (await chooser).setFiles(file);
};

const largePhoto = async page => {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(3000, 4000);
    canvas.getContext('2d').fillRect(500, 500, 2000, 3000);
    const png = await canvas.convertToBlob();
    return [...new Uint8Array(await png.arrayBuffer())];
  });
  return {name: 'till.png', mimeType: 'image/png', buffer: Buffer.from(bytes)};
};

const storedFiles = page =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const journal = await root.getDirectoryHandle('journal');
    const folder = await journal.getDirectoryHandle('attachments');
    return (await Array.fromAsync(folder.keys())).length;
  });

const openEditor = app =>
  app.id('entry-bubble').getByRole('button').first().click();

test('a photo and a PDF are attached, outlast a restart, open, and go with their transaction', async ({
  app,
}) => {
  const {page} = app;
  await app.say('Spent 23 euros on fuel');
  await openEditor(app);
  await attach(app, 'library', await largePhoto(page));
  await expect(app.id('attachment').locator('img')).toBeAttached();
  await attach(app, 'pdf', pdf('ricevuta è.pdf', 2048));
  await expect(app.id('attachment').last()).toContainText('2 kB');
  await expectAccessible(page);
  await app.save();

  await app.restart();
  await openEditor(app);
  await app.text('Photo 1').click();
  const photo = app.id('photo-viewer').locator('img');
  await expect(photo).toHaveJSProperty('naturalHeight', 2048);
  await expectAccessible(page);
  await app.button('Close').click();

  // Not every build of Chromium has a PDF viewer, so this looks at what one would be given.
  await page.evaluate(() => {
    window.open = async url => {
      const {type, size} = await (await fetch(url)).blob();
      window.opened = {type, size};
    };
  });
  await app.text('ricevuta è.pdf').click();
  await expect
    .poll(() => page.evaluate(() => window.opened))
    .toEqual({type: 'application/pdf', size: 2048});

  await app.button('More actions').click();
  await app.tap('form-delete');
  await app.tap('delete-confirm');
  await expect.poll(() => storedFiles(page)).toBe(0);
});

test('a file over 20 MB is refused, and a discarded form leaves no file', async ({
  app,
}) => {
  await app.say('Spent 23 euros on fuel');
  await openEditor(app);
  await attach(app, 'pdf', pdf('scan.pdf', 20 * MEGABYTE + 1));
  await expect(app.text('That file is over 20 MB')).toBeVisible();

  await attach(app, 'pdf', pdf('bill.pdf', 100));
  await expect(app.id('attachment')).toHaveCount(1);
  expect(await storedFiles(app.page)).toBe(1);
  await app.button('Back').click();
  await app.button('Discard').click();
  await expect.poll(() => storedFiles(app.page)).toBe(0);
});
