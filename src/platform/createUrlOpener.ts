import type { UrlOpener } from './ports/device';

export const RELEASE_URL_SCHEMES = ['https', 'tel', 'mailto'];

/** Returns an opener that hands only URLs of `allowedSchemes` to `linking`. */
export function createUrlOpener(
  linking: { openURL(url: string): Promise<unknown> },
  allowedSchemes: readonly string[] = RELEASE_URL_SCHEMES,
): UrlOpener {
  return {
    async openUrl(url) {
      const scheme = url.split(':')[0].toLowerCase();
      if (!allowedSchemes.includes(scheme)) {
        throw new Error(
          `url scheme must be one of ${allowedSchemes.join(
            ', ',
          )}, received ${scheme}`,
        );
      }
      await linking.openURL(url);
    },
  };
}
