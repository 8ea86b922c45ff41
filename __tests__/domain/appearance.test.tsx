import {createTranslator} from '../../src/locales';
import en from '../../src/locales/en';
import it from '../../src/locales/it';
import dark from '../../src/themes/dark';
import light from '../../src/themes/light';

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.substr(1 + 2 * index, 2), 16) / 255;
    return (
      sum +
      weight *
        (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const contrast = (a, b) =>
  Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each([
  ['light', light],
  ['dark', dark],
])('text in the %s theme has a contrast of 4.5', (_, {colors, accents}) => {
  const inks = [
    colors.onSurface,
    colors.onSurfaceVariant,
    colors.primary,
    colors.error,
    colors.income,
    ...Object.values(accents).map(({ink}) => ink),
  ];
  const pairs = [
    ...[
      colors.background,
      colors.surfaceVariant,
      colors.elevation.level3,
    ].flatMap(ground => inks.map(ink => [ink, ground])),
    ...Object.values(accents).map(({ink, tint}) => [ink, tint]),
    [colors.onPrimary, colors.primary],
    [colors.onSecondaryContainer, colors.secondaryContainer],
    [colors.onErrorContainer, colors.errorContainer],
  ];
  expect(pairs.filter(pair => contrast(...pair) < 4.5)).toEqual([]);
});

const placeholders = strings =>
  typeof strings === 'string'
    ? [...new Set(strings.match(/{{\w+/g))]
        .filter(name => name !== '{{count')
        .sort()
    : Object.fromEntries(
        Object.entries(strings).map(([key, value]) => [
          key,
          placeholders(value),
        ]),
      );

test('both languages fill in the same values', () => {
  expect(placeholders(it)).toEqual(placeholders(en));
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
  delete Intl.PluralRules;
  try {
    const translator = createTranslator('it');
    translator.addResources('it', 'translation', {
      day_one: 'giorno',
      day_other: 'giorni',
    });
    expect([0, 1, 2].map(count => translator.t('day', {count}))).toEqual([
      'giorni',
      'giorno',
      'giorni',
    ]);
  } finally {
    Object.defineProperty(Intl, 'PluralRules', pluralRules);
  }
});
