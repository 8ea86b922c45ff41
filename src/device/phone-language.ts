import {LANGUAGES, type Language} from '../domain/language';

/** The regions that the recognizers have a model for; the first is the default. */
const SPEECH_REGIONS: Record<Language, string[]> = {
  en: ['US', 'AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'SG', 'ZA'],
  it: ['IT', 'CH'],
};

const phoneLocale = (): string[] =>
  Intl.DateTimeFormat().resolvedOptions().locale.split(/[-_]/);

export const phoneLanguage = (): Language =>
  LANGUAGES.find(language => language === phoneLocale()[0]) ?? 'en';

/** A British phone has the British model installed, and may lack the American one. */
export const speechLocale = (language: Language): string => {
  const [code, region = ''] = phoneLocale();
  const regions = SPEECH_REGIONS[language];
  const own = code === language && regions.includes(region);
  return `${language}-${own ? region : regions[0]}`;
};
