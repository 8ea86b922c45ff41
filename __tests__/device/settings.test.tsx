import {phoneLanguage, speechLocale} from '../../src/device/phone-language';
import {settingsStorage} from '../../src/device/settings-storage';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['it-IT', 'it', 'en-US', 'it-IT'],
  ['it_CH', 'it', 'en-US', 'it-CH'],
  ['en-GB', 'en', 'en-GB', 'it-IT'],
  ['en-IT', 'en', 'en-US', 'it-IT'],
  ['de-CH', 'en', 'en-US', 'it-IT'],
  ['it', 'it', 'en-US', 'it-IT'],
])('on a phone set to %s, speaks %s and hears %s or %s', (locale, ...rest) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({locale} as Intl.ResolvedDateTimeFormatOptions);
  expect([phoneLanguage(), speechLocale('en'), speechLocale('it')]).toEqual(
    rest,
  );
});

it('stores settings as redux-persist expects', async () => {
  await expect(settingsStorage.getItem('settings')).resolves.toBeNull();
  await settingsStorage.setItem('settings', '{}');
  await expect(settingsStorage.getItem('settings')).resolves.toBe('{}');
  await settingsStorage.removeItem('settings');
  await expect(settingsStorage.getItem('settings')).resolves.toBeNull();
});
