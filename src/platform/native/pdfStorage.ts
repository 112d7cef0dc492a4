import type * as FileSystem from '@dr.pogodin/react-native-fs';
import type { PdfStorage } from '../ports/pdf';

const PROGRESS_INTERVAL_MS = 250;

export type PdfFileSystem = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'downloadFile'
  | 'mkdir'
  | 'moveFile'
  | 'readdir'
  | 'unlink'
>;

/** react-native-pdf's own cache is not used, because the system may empty its directory. */
export function createPdfStorage(fileSystem: PdfFileSystem): PdfStorage {
  const directory = `${fileSystem.DocumentDirectoryPath}/manuals`;

  function ensureDirectory(): Promise<void> {
    return fileSystem.mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  }

  function transferFile(
    fromUrl: string,
    toFile: string,
    onProgress: (ratio: number) => void,
  ): Promise<{ statusCode: number }> {
    return new Promise((resolve, reject) => {
      const { promise } = fileSystem.downloadFile({
        fromUrl,
        toFile,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress({ bytesWritten, contentLength }) {
          if (contentLength > 0) {
            onProgress(bytesWritten / contentLength);
          }
        },
        // iOS reports a resumable interruption only here, and never settles `promise`.
        resumable: () => reject(new Error('Download was interrupted')),
      });
      promise.then(resolve, reject);
    });
  }

  return {
    async listFileNames() {
      await ensureDirectory();
      return fileSystem.readdir(directory);
    },

    async downloadFile(url, fileName, onProgress) {
      const partialPath = `${fileSystem.CachesDirectoryPath}/${fileName}.partial`;
      const { statusCode } = await transferFile(url, partialPath, onProgress);
      if (statusCode !== 200) {
        throw new Error(`Download failed with statusCode ${statusCode}`);
      }
      await ensureDirectory();
      await fileSystem.moveFile(partialPath, `${directory}/${fileName}`);
    },

    getFileUri: async fileName => `file://${directory}/${fileName}`,
    deleteFile: fileName => fileSystem.unlink(`${directory}/${fileName}`),
  };
}
