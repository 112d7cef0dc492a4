import type { Field, Job, Path } from '@furrowline/contracts';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import {
  formatFieldGeoJson,
  formatTrackGeoJson,
} from '../../domain/formats/export/geoJsonWriters';
import { getPathLine } from '../../domain/formats/export/pathLine';
import {
  formatPathCsv,
  formatPathJson,
} from '../../domain/formats/export/pathWriters';
import { createFileName } from '../../domain/formats/names';
import type { JobFilter } from '../../services/database/AccountDatabase';
import { loadJobContent } from '../../services/export/jobContent';
import { formatJobListCsv } from '../../services/export/jobListCsv';
import { useFeedback } from '../context/feedback';
import { usePlatform } from '../context/platform';
import { useServices } from '../context/services';
import { useAction, type Action } from '../hooks/useAction';
import { useFormatter } from '../hooks/useFormatter';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  geojson: 'application/geo+json',
};
const PATH_WRITERS = { json: formatPathJson, csv: formatPathCsv };

export type PathFileFormat = keyof typeof PATH_WRITERS;
type ShareText = (
  baseName: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
) => Promise<void>;

export function appendDate(name: string, date: string | number): string {
  return `${name} ${lightFormat(date, 'yyyy-MM-dd')}`;
}

function useShareText(): ShareText {
  const { files } = usePlatform();
  return (baseName, extension, text) =>
    files.shareFile({
      name: createFileName(baseName, extension),
      mimeType: MIME_TYPES[extension],
      writeContent: appendText => appendText(text),
    });
}

export function useExportPath(): Action<[path: Path, format: PathFileFormat]> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const shareText = useShareText();
  return useAction(async (path, format) => {
    const line = getPathLine(path);
    if (line.points.length < 2) {
      showToast(t('export.noRoute'), 'danger');
    } else {
      await shareText(path.name, format, PATH_WRITERS[format](line));
    }
  });
}

/** Shares a field and its paths as GeoJSON. */
export function useExportField(): Action<[field: Field]> {
  const { database } = useServices();
  const shareText = useShareText();
  return useAction(async field =>
    shareText(
      field.name,
      'geojson',
      formatFieldGeoJson(field, await database.paths.listByField(field.id)),
    ),
  );
}

export function useExportTrack(): Action<[job: Job]> {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const services = useServices();
  const shareText = useShareText();
  return useAction(async job => {
    const { track, isComplete } = await loadJobContent(services, job);
    if (isComplete) {
      await shareText(
        appendDate(job.fieldName, job.startedAt),
        'geojson',
        formatTrackGeoJson(job, track),
      );
    } else {
      showToast(t('import.error.jobUnavailable'), 'danger');
    }
  });
}

export function useExportJobList(): Action<[filter: JobFilter]> {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { database } = useServices();
  const { getUnit } = useFormatter();
  const shareText = useShareText();
  return useAction(async filter => {
    const jobs = (await database.jobs.list(filter)).reverse();
    const name = appendDate(t('export.jobListName'), clock.getWallTimeMs());
    await shareText(name, 'csv', formatJobListCsv(jobs, { t, getUnit }));
  });
}
