import { openAsBlob, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import type { PickedFile } from '../../src/platform/ports/files';
import { createPickedFile } from '../testing/pickedFile';

function listFilePaths(inputPath: string): string[] {
  return statSync(inputPath).isDirectory()
    ? readdirSync(inputPath).flatMap(name =>
        listFilePaths(path.join(inputPath, name)),
      )
    : [inputPath];
}

/** Opens files, and the contents of directories, as if the user had picked them. */
export function openImportFiles(
  inputPaths: readonly string[],
): Promise<PickedFile[]> {
  return Promise.all(
    inputPaths.flatMap(inputPath => {
      const parentDirectory = path.dirname(path.resolve(inputPath));
      return listFilePaths(inputPath).map(async filePath =>
        createPickedFile(
          path.relative(parentDirectory, filePath).split(path.sep).join('/'),
          await openAsBlob(filePath),
        ),
      );
    }),
  );
}
