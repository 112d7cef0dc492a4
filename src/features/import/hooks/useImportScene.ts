import type { Field, LatLon } from '@furrowline/contracts';
import { useMemo, useState } from 'react';
import type { TargetField } from '../../../domain/formats/placement/importSelection';
import { getCentreLine } from '../../../services/import/saveImport';
import {
  buildAreasSource,
  buildLinesSource,
  buildParcelsSource,
  type MapScreenProps,
} from '../../../shared/map';
import type { ImportDraft, ImportItem } from './useImportDraft';

export function getItemPositions(
  item: ImportItem | TargetField,
): readonly LatLon[] {
  return 'boundary' in item ? item.boundary : item.points;
}

/** Draws every item faintly and the selected ones in colour, over the fields that the account has. */
export function useImportScene(
  { fields, paths, selectedFields, selectedPaths, placements }: ImportDraft,
  savedFields: readonly Field[],
  oldSpacingM: number,
): Pick<MapScreenProps, 'scene' | 'fitPositions'> {
  const [fitPositions] = useState(() => {
    const nearFields = [...placements.values()].flatMap(placement =>
      placement && !placement.farDistanceM ? [placement.field] : [],
    );
    const selectedItems = [
      ...new Set([...selectedFields, ...nearFields]),
      ...selectedPaths,
    ];
    return (
      selectedItems.length > 0 ? selectedItems : [...fields, ...paths]
    ).flatMap(getItemPositions);
  });
  const backgroundSources = useMemo(
    () => [
      buildAreasSource(
        'savedFields',
        savedFields.map(({ boundary }) => [boundary]),
        'connection',
      ),
      buildParcelsSource(fields),
      buildLinesSource(
        'paths',
        paths.map(({ points }) => points),
        'faint',
      ),
    ],
    [savedFields, fields, paths],
  );
  const selectionSources = useMemo(
    () => [
      buildParcelsSource(selectedFields, true),
      buildLinesSource(
        'selectedPaths',
        selectedPaths.map(path => getCentreLine(path, oldSpacingM)),
      ),
    ],
    [selectedFields, selectedPaths, oldSpacingM],
  );
  return { scene: [...backgroundSources, ...selectionSources], fitPositions };
}
