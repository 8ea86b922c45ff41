const {expect, expectAccessible, test} = require('./journal');

test('the language and the theme change at once, and stay', async ({app}) => {
  const titleColour = () =>
    app.text('Impostazioni').evaluate(it => getComputedStyle(it).color);
  await app.tap('open-settings');
  await expectAccessible(app.page);
  await expect(app.id('withdraw-online-dictation')).toHaveCount(0);
  await app.tap('language-it');
  const light = await titleColour();
  await app.tap('theme-dark');
  await expect.poll(titleColour).not.toBe(light);

  await app.restart();
  await app.tap('open-settings');
  await expect(app.id('language-it')).toBeChecked();
  await expect(app.id('theme-dark')).toBeChecked();
  await expectAccessible(app.page);
});

test('resetting the learning makes the chat ask again', async ({app}) => {
  await app.say('blue');
  await app.tap('ask-note');
  await expect(app.id('ask-note')).toHaveCount(0);
  await app.say('blue');
  await expect(app.id('entry-bubble')).toHaveCount(2);
  await expect(app.id('ask-note')).toHaveCount(0);

  await app.tap('open-settings');
  await app.tap('reset-learning');
  await app.tap('reset-learning-confirm');
  await expect(app.id('reset-learning')).toContainText('have been forgotten');
  await app.tap('back');
  await app.say('blue');
  await expect(app.id('ask-note')).toHaveCount(1);
});
