const {expect, expectAccessible, test} = require('./journal');

const setTime = (app, time) =>
  app.page.clock.setSystemTime(new Date(`2027-01-11T${time}+01:00`));

/** Starts a timer at ten. */
const startTimer = async (app, name) => {
  await app.tap('timer-add');
  await app.fill({name});
  await setTime(app, '10:00');
  await app.tap('timer-create');
  await expect(app.id('timer').first()).toContainText(name);
};

const finishUnder = async (app, category) => {
  await app.tap('timer-finish');
  await app.tap(`choose-${category}`);
  await expect(app.id('field-durationSec')).toHaveValue(/^40 min/);
  await expect(app.id('field-text')).toHaveValue('Run');
};

test('acceptance 8: a timer counts on while the app is closed', async ({
  app,
}) => {
  await app.tap('tab-timers');
  await startTimer(app, 'Pasta');
  await setTime(app, '10:02:01');
  await expect(app.id('timer-elapsed')).toHaveText(/^02:[0-2]\d$/);
  await app.page.goto('about:blank');
  await app.start('2027-01-11T10:05:01+01:00');
  await app.tap('tab-timers');
  await expect(app.id('timer-elapsed')).toHaveText(/^05:[0-2]\d$/);
  await expectAccessible(app.page);
});

test('Finish fills a form, and only saving it takes the time', async ({
  app,
}) => {
  await app.tap('tab-timers');
  await startTimer(app, 'Run');
  await setTime(app, '10:40:10');
  await finishUnder(app, 'work');
  await app.tap('back');
  await expect(app.id('timer-elapsed')).toHaveText(/^40:/);

  await finishUnder(app, 'training');
  await app.restart();
  await app.tap('tab-timers');
  await expect(app.id('timer-elapsed')).toHaveText(/^40:/);

  await finishUnder(app, 'training');
  await app.save();
  await app.restart();
  await app.tap('tab-timers');
  await expect(app.id('timer-elapsed')).toHaveText('00:00');
});

test('timers are named, paused, reset and deleted one by one', async ({
  app,
}) => {
  await app.tap('tab-timers');
  await app.button('New timer').last().click();
  await app.tap('timer-create');
  await expect(app.text('Fill this in.')).toBeVisible();
  await expectAccessible(app.page);
  await app.button('Cancel').click();
  await startTimer(app, 'Reading');
  await startTimer(app, 'Piano');
  await setTime(app, '11:05:30');

  const piano = app.id('timer').filter({hasText: 'Piano'});
  await piano.getByTestId('timer-pause').click();
  await expect(piano).toContainText(/Paused.*1:05:/);
  await piano.getByTestId('more').click();
  await app.tap('timer-reset');
  await app.tap('timer-reset-confirm');
  await expect(piano.getByTestId('timer-elapsed')).toHaveText('00:00');
  await piano.getByTestId('more').click();
  await app.tap('timer-delete');
  await app.tap('delete-confirm');
  await expect(app.id('timer')).toHaveText([/ReadingRunning/]);
});
