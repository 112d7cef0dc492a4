import licenceTexts from './licenceTexts.json';
import nativeLibraries from './nativeLibraries.json';
import packageNotices from './packageNotices.json';

export interface LicenceNotice {
  /** The name of the package or library. */
  id: string;
  licence: string;
  text: string;
}

const STANDARD_TEXTS: Partial<Record<string, string>> = licenceTexts;

/** Returns the notices of the native libraries, then those of the JavaScript packages. */
export function listNotices(): LicenceNotice[] {
  return [
    ...nativeLibraries.map(({ name, licence, copyright, url, note }) => ({
      id: name,
      licence,
      text: [
        copyright && `Copyright © ${copyright}`,
        `${licence}\n${url}`,
        note,
        STANDARD_TEXTS[licence],
      ]
        .filter(Boolean)
        .join('\n\n'),
    })),
    ...packageNotices.packages.map(({ name, licence, textIndex }) => ({
      id: name,
      licence,
      text: packageNotices.texts[textIndex],
    })),
  ];
}
