const {extname} = require('node:path');

const {expect, expectAccessible, test} = require('./journal');

/** Builds the preview again with the scripted recognizer, and serves that to this page alone. */
const withScriptedSpeech = async page => {
  const {build} = await import('vite');
  const {output} = await build({
    configFile: require.resolve('../../web/vite.config.mjs'),
    resolve: {
      alias: [
        {
          find: /^.*\/device\/speech$/,
          replacement: require.resolve('./scripted-speech'),
        },
      ],
    },
    build: {write: false, emptyOutDir: false},
  });
  const types = {'.html': 'text/html', '.js': 'text/javascript'};
  for (const {fileName, code, source} of output) {
    const contentType = types[extname(fileName)];
    if (contentType) {
      await page
        .context()
        .route(`/${fileName.replace('index.html', '')}`, route =>
          route.fulfill({contentType, body: Buffer.from(code ?? source)}),
        );
    }
  }
};

test('the preview has no dictation, and hands over to the keyboard', async ({
  app,
}) => {
  await app.tap('chat-mic');
  await expect(app.text('Dictation unavailable, type instead')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('Type instead').click();
  await expect(app.id('chat-input')).toBeFocused();
});

test('the overlay in each state, with a scripted recognizer', async ({app}) => {
  const {page} = app;
  const recognizer = (method, value) =>
    page.evaluate(([it, arg]) => window.recognizer[it](arg), [method, value]);
  await withScriptedSpeech(page);
  await app.restart();

  await test.step('Stop puts the live transcript in the input', async () => {
    await app.id('chat-input').fill('Spent');
    await app.tap('chat-mic');
    await recognizer('hears', '23 euros on fuel');
    await expect(app.id('dictation-transcript')).toHaveText('23 euros on fuel');
    await expectAccessible(page);
    await app.button('Stop').click();
    await expect(app.id('chat-input')).toHaveValue('Spent 23 euros on fuel');
  });

  await test.step('silence offers another try', async () => {
    await app.tap('chat-mic');
    await recognizer('fails', 'nothing-heard');
    await app.button('Try again').click();
    await expect(app.text('Listening…')).toBeVisible();
  });

  await test.step('a denial offers the keyboard or Settings', async () => {
    await recognizer('fails', 'denied');
    await expect(app.button('Open Settings')).toBeVisible();
    await expectAccessible(page);
    await app.button('Use the keyboard').click();
    await expect(app.id('chat-input')).toBeFocused();
  });

  await test.step('consent is asked for, and outlasts a restart', async () => {
    await app.tap('chat-mic');
    expect(await recognizer('isOnline')).toBe(false);
    await recognizer('fails', 'needs-consent');
    await expect(app.text('Use online dictation?')).toBeVisible();
    await expectAccessible(page);
    await app.button('Allow').click();
    expect(await recognizer('isOnline')).toBe(true);

    await app.restart();
    await app.tap('chat-mic');
    expect(await recognizer('isOnline')).toBe(true);
  });
});
