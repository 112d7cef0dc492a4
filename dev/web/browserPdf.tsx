import axios from 'axios';
import type { ReactElement } from 'react';
import type { PdfStorage, PdfViewProps } from '../../src/platform/ports/pdf';

const CACHE_NAME = 'manuals';
const FRAME_STYLE = { flex: 1, border: 0 };

/** The browser's own PDF viewer. */
export function BrowserPdfView({ uri, title }: PdfViewProps): ReactElement {
  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={title}
      style={FRAME_STYLE}
    />
  );
}

/** Keeps files in the Cache API. */
export function createBrowserPdfStorage(): PdfStorage {
  return {
    async listFileNames() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async downloadFile(url, fileName, onProgress) {
      const { data } = await axios.get<Blob>(url, {
        responseType: 'blob',
        onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      const cache = await caches.open(CACHE_NAME);
      await cache.put(`/${fileName}`, new Response(data));
    },
    async getFileUri(fileName) {
      const response = await caches.match(`/${fileName}`);
      if (!response) {
        throw new Error(`fileName ${fileName} is not stored`);
      }
      // The fixed type keeps a downloaded HTML page from running in this origin.
      return URL.createObjectURL(
        new Blob([await response.blob()], { type: 'application/pdf' }),
      );
    },
    async deleteFile(fileName) {
      await (await caches.open(CACHE_NAME)).delete(`/${fileName}`);
    },
  };
}
