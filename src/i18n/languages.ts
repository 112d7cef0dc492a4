/** Each language under its own name. */
export const LANGUAGE_NAMES = { ja: '日本語', en: 'English', ko: '한국어' };

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map(tag => tag.split('-')[0] as Language);
  return codes.find(code => LANGUAGES.includes(code)) ?? 'en';
}
