const {expect, test} = require('./journal');

const ENTRIES = 400;
const LISTS =
  'transactions subscriptions lexicon sessions sets routines exercises jobs attachmentsMeta';

// Of several heights, so that a wrong guess at one would show.
const entry = number => ({
  id: `e${number}`,
  text: `Entry ${number}.${' And more words.'.repeat(number % 7)}`,
  category: 'note',
  confidence: 1,
  status: 'confirmed',
  createdAt: new Date(Date.UTC(2027, 0, 1, number / 8, number)).toISOString(),
  date: null,
  deadline: null,
  durationSec: null,
  distanceM: null,
  amountCents: null,
  linkedId: null,
});

const importLongChat = async app => {
  const backup = {
    ...Object.fromEntries(LISTS.split(' ').map(list => [list, []])),
    version: 1,
    exportedAt: '2027-01-10T12:00:00.000Z',
    entries: Array.from({length: ENTRIES}, (_, at) => entry(at + 1)),
    wallets: [
      {
        id: 'w',
        name: 'Bank',
        kind: 'account',
        currency: 'EUR',
        openingCents: 0,
        rateToBase: '1',
        archived: false,
      },
    ],
  };
  await app.tap('open-settings');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('backup-import');
  await (
    await chooser
  ).setFiles({
    name: 'long.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(backup)),
  });
  await app.tap('backup-import-confirm');
  await expect(app.id('backup-import-done')).toBeVisible();
  await app.restart();
  // The list that shows while loading is replaced.
  await expect(app.text(`Entry ${ENTRIES}. And more words.`)).toBeVisible();
};

/** Runs in the page. Scrolls a screen at a time to an entry, and gives how far from the list's start each one was seen. */
const scrollTo = async (list, [goal, direction]) => {
  const places = {};
  while (!(goal in places)) {
    const box = list.getBoundingClientRect();
    for (const bubble of list.querySelectorAll('[data-testid=entry-bubble]')) {
      const {top, bottom} = bubble.getBoundingClientRect();
      if (bottom > box.top && top < box.bottom) {
        places[/\d+/.exec(bubble.textContent)] = Math.round(
          box.bottom - bottom + list.scrollTop,
        );
      }
    }
    list.scrollTop += direction * list.clientHeight;
    await new Promise(resolve => setTimeout(resolve, 80));
  }
  return places;
};

test('a long chat scrolls back and forth with every bubble in its place', async ({
  app,
}) => {
  await importLongChat(app);
  const list = app.id('paged-list');
  const back = await list.evaluate(scrollTo, [1, 1]);
  const forth = await list.evaluate(scrollTo, [ENTRIES, -1]);
  const moved = Object.keys(forth).filter(
    number => number in back && forth[number] !== back[number],
  );
  expect(moved).toEqual([]);

  // A leap lands on bubbles that were let go, and they come back where they were.
  const [number] = Object.keys(back).filter(it => it >= 100);
  await list.evaluate((node, place) => (node.scrollTop = place), back[number]);
  await expect(app.text(`Entry ${number}.`)).toBeInViewport();
  expect((await list.evaluate(scrollTo, [number, 0]))[number]).toBe(
    back[number],
  );
});
