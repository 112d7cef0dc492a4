import {
  isAgOpenGpsFile,
  isFieldDirectoryMember,
} from './agopengps/parseAgOpenGps';
import { getDirectory } from './sourceFile';
import type { SourceFile } from './types';

const SHAPEFILE_MEMBER =
  /\.(shp|shx|dbf|prj|cpg|qpj|qmd|qix|sbn|sbx|shp\.xml)$/i;
/** Logs, grids and external files other than those of partfields. */
const ISOXML_AUXILIARY_FILE =
  /(^|\/)((?!PFD)[A-Z]{3}\d{5}\.(XML|BIN)|LINKLIST\.XML)$/i;

/** The files that are read together, and accepted or refused as one. */
export interface Dataset {
  format: 'agOpenGps' | 'shapefile' | 'text';
  mainFile: SourceFile;
  members: SourceFile[];
}

function getShapefileStem({ path }: SourceFile): string {
  return path.replace(SHAPEFILE_MEMBER, '').toLowerCase();
}

/** Groups `files` into datasets, ordered by path. */
export function groupDatasets(files: readonly SourceFile[]): Dataset[] {
  const datasets: Dataset[] = [];
  const ungroupedFiles = new Set(files);
  const addDataset = (
    format: Dataset['format'],
    mainFile: SourceFile,
    isMember: (file: SourceFile) => boolean,
  ): void => {
    const members = files.filter(isMember);
    members.forEach(member => ungroupedFiles.delete(member));
    datasets.push({ format, mainFile, members });
  };
  for (const file of ungroupedFiles) {
    if (/\.shp$/i.test(file.path)) {
      const stem = getShapefileStem(file);
      addDataset(
        'shapefile',
        file,
        member => getShapefileStem(member) === stem,
      );
    } else if (isAgOpenGpsFile(file)) {
      const directory = getDirectory(file.path);
      addDataset('agOpenGps', file, ({ path }) =>
        isFieldDirectoryMember(path, directory),
      );
    }
  }
  const hasTaskData = files.some(({ path }) => /taskdata\.xml$/i.test(path));
  for (const file of ungroupedFiles) {
    if (!hasTaskData || !ISOXML_AUXILIARY_FILE.test(file.path)) {
      datasets.push({ format: 'text', mainFile: file, members: [file] });
    }
  }
  return datasets.sort((first, second) =>
    first.mainFile.path < second.mainFile.path ? -1 : 1,
  );
}
