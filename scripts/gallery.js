// Lives a sample month in the preview, and pictures it in both themes for the README.
const {withApp, withPreview} = require('./browser');
const {liveMonth} = require('../__tests__/browser/sample-month');

const SCREENS = {
  chat: [],
  money: ['tab-money'],
  categories: ['tab-categories'],
  training: ['tab-categories', 'tile-training'],
};

withPreview(baseURL =>
  withApp({baseURL, timezoneId: 'Europe/Rome'}, async app => {
    await liveMonth(app, 'en');
    for (const [name, taps] of Object.entries(SCREENS)) {
      await app.restart();
      for (const id of taps) {
        await app.tap(id);
      }
      await app.page.mouse.move(0, 0);
      for (const colorScheme of ['light', 'dark']) {
        await app.page.emulateMedia({colorScheme});
        await app.page.waitForTimeout(500);
        await app.page.screenshot({
          path: `docs/screenshots/${name}-${colorScheme}.png`,
        });
      }
    }
  }),
);
