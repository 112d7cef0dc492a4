import type { Field } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { closeRecordedEdge } from '../../../domain/boundary/recordedEdge';
import { normalizeName } from '../../../domain/formats/names';
import {
  placePath,
  selectInitialItems,
  type PathPlacement,
  type TargetField,
} from '../../../domain/formats/placement/importSelection';
import type {
  ImportContent,
  ImportedField,
  ImportedPath,
} from '../../../domain/formats/types';
import { validateField } from '../../../domain/formats/validateItems';
import { describeSkipReason } from '../../../services/import/importMessages';
import { useFeedback } from '../../../shared/context/feedback';

const BOUNDARY_TOLERANCE_M = 0.02;
const PARCEL_UUID = /^([\da-f]{4})[\da-f-]{32}$/i;

export type ImportItem = ImportedField | ImportedPath;

type ValuesById<T> = Partial<Record<TargetField['id'], T>>;

/** What the user has chosen to import, and how. */
export interface ImportDraft {
  fields: ImportedField[];
  paths: ImportedPath[];
  selectedIds: ReadonlySet<number>;
  selectedFields: ImportedField[];
  selectedPaths: ImportedPath[];
  /** The selected fields of the import, then the saved ones. */
  targets: TargetField[];
  /** By id of a selected path; null when there is no field to put it in. */
  placements: Map<number, PathPlacement | null>;
  /** The user has selected, named or configured an item. */
  isEdited: boolean;
  /** The text of each name input that has been edited. */
  typedNames: ValuesById<string>;
  getName: (item: ImportItem | TargetField) => string;
  isReplayed: (path: ImportedPath) => boolean;
  toggleItem: (id: number) => void;
  selectItems: (items: readonly ImportItem[]) => void;
  setTypedName: (id: number, text: string) => void;
  setIsReplayed: (id: number, isReplayed: boolean) => void;
  setTargetId: (id: number, targetId: TargetField['id']) => void;
  /** Selects a new field, bounded by `path`, in place of it. */
  closePath: (path: ImportedPath) => void;
}

function useValuesById<T>(): [ValuesById<T>, (id: number, value: T) => void] {
  const [values, setValues] = useState<ValuesById<T>>({});
  return [
    values,
    (id, value) => setValues(previous => ({ ...previous, [id]: value })),
  ];
}

export function useImportDraft(
  content: ImportContent,
  savedFields: readonly Field[],
  openFieldId: string | undefined,
): ImportDraft {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { paths } = content;
  const [fields, setFields] = useState(content.fields);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(() =>
    selectInitialItems(
      content,
      savedFields,
      savedFields.find(({ id }) => id === openFieldId),
    ),
  );
  const [initialIds] = useState(selectedIds);
  const [typedNames, setTypedName] = useValuesById<string>();
  const [replayFlags, setIsReplayed] = useValuesById<boolean>();
  const [targetIds, setTargetId] = useValuesById<TargetField['id']>();

  const selection = useMemo(() => {
    const selectedFields = fields.filter(({ id }) => selectedIds.has(id));
    const selectedPaths = paths.filter(({ id }) => selectedIds.has(id));
    const targets = [...selectedFields, ...savedFields];
    const placements = new Map(
      selectedPaths.map(path => [
        path.id,
        placePath(path, targets, { chosenId: targetIds[path.id], openFieldId }),
      ]),
    );
    return { selectedFields, selectedPaths, targets, placements };
  }, [fields, paths, selectedIds, savedFields, targetIds, openFieldId]);

  function getDefaultName(item: ImportItem | TargetField): string {
    const shortId = PARCEL_UUID.exec(item.name)?.[1];
    return shortId && 'landType' in item && item.landType
      ? `${t(`import.landType.${item.landType}`)} ${shortId}`
      : item.name;
  }

  function closePath({ id, name, points, notices }: ImportedPath): void {
    // Negative ids are free, because the parsers count up from 0.
    const fieldId = -1 - id;
    const boundary = closeRecordedEdge(points, BOUNDARY_TOLERANCE_M).ring;
    const field = validateField({
      id: fieldId,
      name,
      boundary,
      obstacles: [],
      entrance: null,
      landType: null,
      notices,
    });
    if ('reason' in field) {
      showToast(describeSkipReason(field, t), 'danger');
      return;
    }
    setFields([field, ...fields.filter(other => other.id !== fieldId)]);
    setSelectedIds(
      new Set([...selectedIds, fieldId].filter(other => other !== id)),
    );
  }

  return {
    ...selection,
    fields,
    paths,
    selectedIds,
    isEdited:
      selectedIds !== initialIds ||
      [typedNames, replayFlags, targetIds].some(
        values => Object.keys(values).length > 0,
      ),
    typedNames,
    getName: item =>
      normalizeName(typedNames[item.id] ?? '') || getDefaultName(item),
    isReplayed: path => replayFlags[path.id] ?? path.replayAsRecorded,
    toggleItem: id =>
      setSelectedIds(previous => {
        const ids = new Set(previous);
        return ids.delete(id) ? ids : ids.add(id);
      }),
    selectItems: items => setSelectedIds(new Set(items.map(({ id }) => id))),
    setTypedName,
    setIsReplayed,
    setTargetId,
    closePath,
  };
}
