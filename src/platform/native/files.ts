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
  const localCopyPaths: string[] = [];

  async function removePath(path: string): Promise<void> {
    if (await fileSystem.exists(path)) {
      await fileSystem.unlink(path);
    }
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
    localCopyPaths.push(copy.localUri);
    const { size } = await fileSystem.stat(copy.localUri);
    return {
      name: document.name ?? fileName,
      sizeBytes: size,
      async readBytes(offset, byteCount) {
        const length = Math.min(byteCount, size - offset);
        return length <= 0
          ? new Uint8Array()
          : fromBase64(
              await fileSystem.read(copy.localUri, length, offset, 'base64'),
            );
      },
    };
  }

  return {
    async pickFiles() {
      const documents = await pickDocuments();
      if (documents.length > 0) {
        await Promise.all(localCopyPaths.splice(0).map(removePath));
      }
      return Promise.all(documents.map(copyDocument));
    },
    async shareFile({ name, mimeType, writeContent }) {
      // The receiving app may read the file after the sheet closes, so it is kept until the next export.
      await removePath(exportDirectory);
      await fileSystem.mkdir(exportDirectory);
      await writeContent(text =>
        fileSystem.appendFile(`${exportDirectory}/${name}`, text, 'utf8'),
      );
      await share.open({
        url: `file://${exportDirectory}/${encodeURIComponent(name)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
