import type { Files } from '../../src/platform/ports/files';
import { createPickedFile } from '../testing/pickedFile';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Picks through a file input, and shares as a download. */
export function createBrowserFiles(): Files {
  return {
    pickFiles: () =>
      new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.multiple = true;
        input.hidden = true;
        const resolveSelection = (): void => {
          input.remove();
          resolve(
            Array.from(input.files ?? [], file =>
              createPickedFile(file.name, file),
            ),
          );
        };
        input.addEventListener('change', resolveSelection);
        input.addEventListener('cancel', resolveSelection);
        document.body.append(input);
        input.click();
      }),
    async shareFile({ name, mimeType, writeContent }) {
      const parts: Blob[] = [];
      await writeContent(async text => {
        parts.push(new Blob([text]));
      });
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(
        () => URL.revokeObjectURL(link.href),
        DOWNLOAD_URL_LIFETIME_MS,
      );
    },
    // A page stores no copy of a picked or downloaded file.
    deleteCachedFiles: () => Promise.resolve(),
  };
}
