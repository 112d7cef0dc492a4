import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import type * as DocumentPicker from '@react-native-documents/picker';
import type Share from 'react-native-share';
import type { Files, PickedFile } from '../ports/files';

export interface FileLibraries {
  picker: Pick<
    typeof DocumentPicker,
    'pick' | 'keepLocalCopy' | 'isErrorWithCode' | 'errorCodes'
  >;
  fileSystem: Pick<
    typeof FileSystem,
    | 'CachesDirectoryPath'
    | 'appendFile'
    | 'exists'
    | 'mkdir'
    | 'moveFile'
    | 'read'
    | 'stat'
    | 'unlink'
  >;
  share: Pick<typeof Share, 'open'>;
}

export function createFiles({
  picker,
  fileSystem,
  share,
}: FileLibraries): Files {
  const exportDirectory = `${fileSystem.CachesDirectoryPath}/export`;
  const importDirectory = `${fileSystem.CachesDirectoryPath}/import`;

  async function removePath(path: string): Promise<void> {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
  }

  async function resetDirectory(path: string): Promise<void> {
    await removePath(path);
    await fileSystem.mkdir(path);
  }

  async function pickDocuments(): Promise<
    DocumentPicker.DocumentPickerResponse[]
  > {
    try {
      // No type filter: Android reports most agricultural formats without a usable MIME type.
      return await picker.pick({ allowMultiSelection: true });
    } catch (error) {
      if (
        picker.isErrorWithCode(error) &&
        error.code === picker.errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  }

  async function copyDocument(
    document: DocumentPicker.DocumentPickerResponse,
    index: number,
  ): Promise<PickedFile> {
    // The file system library does not percent-decode URIs, so the copy gets an ASCII name.
    const fileName = `import-${index}`;
    const [copy] = await picker.keepLocalCopy({
      files: [{ uri: document.uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The picker copies into a random directory, which a later launch could not find.
    const path = `${importDirectory}/${fileName}`;
    await fileSystem.moveFile(copy.localUri, path);
    const { size } = await fileSystem.stat(path);
    return {
      name: document.name ?? fileName,
      sizeBytes: size,
      async readBytes(offset, byteCount) {
        const length = Math.min(byteCount, size - offset);
        return length <= 0
          ? new Uint8Array()
          : fromBase64(await fileSystem.read(path, length, offset, 'base64'));
      },
    };
  }

  return {
    async pickFiles() {
      const documents = await pickDocuments();
      if (documents.length > 0) {
        await resetDirectory(importDirectory);
      }
      return Promise.all(documents.map(copyDocument));
    },
    async shareFile({ name, mimeType, writeContent }) {
      // The receiving app may read the file after the sheet closes, so it is kept until the next export.
      await resetDirectory(exportDirectory);
      await writeContent(text =>
        fileSystem.appendFile(`${exportDirectory}/${name}`, text, 'utf8'),
      );
      await share.open({
        url: `file://${exportDirectory}/${encodeURIComponent(name)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
    async deleteCachedFiles() {
      await Promise.all([importDirectory, exportDirectory].map(removePath));
    },
  };
}
