import { v5 as createNameBasedUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PdfStorage } from '../../platform/ports/pdf';

/** Manuals stored on this device, by URL. A new edition must have a new URL. */
export interface ManualLibrary {
  /** The progress of each download, in 0..1, by URL. */
  progressStore: Omit<StoreApi<Partial<Record<string, number>>>, 'setState'>;
  /** Resolves to the URI of the stored copy, after downloading it if there is none. */
  openManual(url: string): Promise<string>;
  deleteManual(url: string): Promise<void>;
  isManualStored(url: string): Promise<boolean>;
  deleteManualsExcept(urls: string[]): Promise<void>;
}

function getFileName(url: string): string {
  return `${createNameBasedUuid(url, createNameBasedUuid.URL)}.pdf`;
}

export function createManualLibrary(storage: PdfStorage): ManualLibrary {
  const progressStore = createStore<Partial<Record<string, number>>>(
    () => ({}),
  );
  const pendingUris = new Map<string, Promise<string>>();

  async function isManualStored(url: string): Promise<boolean> {
    return (await storage.listFileNames()).includes(getFileName(url));
  }

  async function ensureStored(url: string): Promise<string> {
    const fileName = getFileName(url);
    if (!(await isManualStored(url))) {
      progressStore.setState({ [url]: 0 });
      await storage.downloadFile(url, fileName, ratio =>
        progressStore.setState({ [url]: ratio }),
      );
    }
    return storage.getFileUri(fileName);
  }

  return {
    progressStore,
    isManualStored,
    deleteManual: url => storage.deleteFile(getFileName(url)),

    openManual(url) {
      const pendingUri =
        pendingUris.get(url) ??
        ensureStored(url).finally(() => {
          pendingUris.delete(url);
          progressStore.setState({ [url]: undefined });
        });
      pendingUris.set(url, pendingUri);
      return pendingUri;
    },

    async deleteManualsExcept(urls) {
      const keptFileNames = new Set(urls.map(getFileName));
      for (const fileName of await storage.listFileNames()) {
        if (!keptFileNames.has(fileName)) {
          await storage.deleteFile(fileName);
        }
      }
    },
  };
}
