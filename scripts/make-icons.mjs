// Draws the app icon for Android, iOS and the preview.
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {chromium} from '@playwright/test';
import {launchOptions} from './chromium.js';
import {ROOT} from './phone/tools.mjs';

const BLUE = '#1F5BC4';
const RES = 'android/app/src/main/res';

const line = (y, length) =>
  `M40,${y}h${length}a1.75,1.75 0 0 1 0,3.5h-${length}a1.75,1.75 0 0 1 0,-3.5z`;

// A speech bubble with a journal's ribbon and lines cut out of it, on the
// 108-unit canvas of an adaptive icon, of which launchers show the middle 72.
const MARK = [
  'M41,33h19.5v14l4,-3l4,3v-14a9,9 0 0 1 8.5,9v19a9,9 0 0 1 -9,9h-20' +
    'l-9.4,7.6a1.3,1.3 0 0 1 -2.1,-1v-7.3a9,9 0 0 1 -5.5,-8.3v-19a9,9 0 0 1 9,-9z',
  line(43, 13),
  line(50.5, 27),
  line(58, 19),
].join('');

const PICTURES = [
  // The App Store refuses transparency, and iOS rounds the corners itself.
  ['ios/LifeJournal/Images.xcassets/AppIcon.appiconset/icon.png', 1024, 0],
  [`${RES}/mipmap-xxxhdpi/ic_launcher.png`, 192, 16],
  ['web/public/icon.png', 192, 16],
];

const write = (path, content) => {
  mkdirSync(dirname(join(ROOT, path)), {recursive: true});
  writeFileSync(join(ROOT, path), content);
};

write(
  `${RES}/drawable/ic_launcher_mark.xml`,
  `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/make-icons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="${MARK}" />
</vector>
`,
);

const browser = await chromium.launch(launchOptions());
for (const [path, size, radius] of PICTURES) {
  const page = await browser.newPage({viewport: {width: size, height: size}});
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="18 18 72 72" style="display: block">
      <rect x="18" y="18" width="72" height="72" rx="${radius}" fill="${BLUE}"/>
      <path d="${MARK}" fill="white" fill-rule="evenodd"/>
    </svg></body>`,
  );
  write(path, await page.screenshot({omitBackground: radius > 0}));
}
await browser.close();
