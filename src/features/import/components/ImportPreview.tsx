import type { Field, LatLon } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasVertexInRing } from '../../../domain/formats/lineGeometry';
import { isParcelRegister } from '../../../domain/formats/placement/importSelection';
import type { ImportContent } from '../../../domain/formats/types';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Stack';
import { useDiscardConfirmation } from '../../../shared/hooks/useUnsavedChangesGuard';
import {
  MapScreen,
  useMapController,
  type MapViewport,
} from '../../../shared/map';
import { useImportDraft } from '../hooks/useImportDraft';
import { useImportScene } from '../hooks/useImportScene';
import type { ImportSource } from '../hooks/useImportSource';
import { useSaveImport } from '../hooks/useSaveImport';
import { ItemList } from './ItemList';
import { LocateButton } from './LocateButton';
import { PreviewHeader } from './PreviewHeader';

/** Below this zoom a parcel is too small to aim at, so a tap zooms in. */
const MIN_PARCEL_TAP_ZOOM = 14.5;
const TAP_ZOOM_STEP = 2.5;

interface ImportPreviewProps {
  source: ImportSource;
  content: ImportContent;
  sourceName: string;
  savedFields: readonly Field[];
  openFieldId: string | undefined;
}

export function ImportPreview({
  source,
  content,
  sourceName,
  savedFields,
  openFieldId,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const map = useMapController();
  const draft = useImportDraft(content, savedFields, openFieldId);
  const saveImport = useSaveImport(draft, sourceName);
  const sceneProps = useImportScene(draft, savedFields, saveImport.oldSpacingM);
  const confirmDiscard = useDiscardConfirmation();
  const { skipped } = content;
  const hasParcels = isParcelRegister(content.fields);
  const canSave =
    draft.selectedIds.size > 0 &&
    (draft.selectedPaths.length === 0 || draft.targets.length > 0);

  /** Runs `action`, which drops the draft, once the user agrees to lose any edits. */
  async function discardDraft(action: () => void): Promise<void> {
    if (!draft.isEdited || (await confirmDiscard())) {
      action();
    }
  }

  function handleMapPress(position: LatLon, { zoom }: MapViewport): void {
    if (hasParcels && zoom < MIN_PARCEL_TAP_ZOOM) {
      map.centreOn(position, zoom + TAP_ZOOM_STEP);
      return;
    }
    const field = draft.fields.find(({ boundary }) =>
      hasVertexInRing([position], boundary),
    );
    if (field) {
      draft.toggleItem(field.id);
    }
  }

  return (
    <MapScreen
      {...sceneProps}
      hasOwnScroll
      controller={map}
      onPress={handleMapPress}
      pills={
        skipped.length > 0 && (
          <Chip
            tone="warning"
            icon="alert"
            label={t('import.skipped', { itemCount: skipped.length })}
          />
        )
      }
      buttons={draft.fields.length > 1 && <LocateButton />}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={saveImport.isPending}
            onPress={() => discardDraft(source.clearResult)}
          />
          <Button
            isFlexible
            label={t('import.save')}
            isDisabled={!canSave}
            isLoading={saveImport.isPending}
            onPress={saveImport.run}
          />
        </Row>
      }
    >
      <ItemList
        draft={draft}
        savedFields={savedFields}
        skipped={skipped}
        isParcelRegister={hasParcels}
        header={
          <PreviewHeader
            draft={draft}
            source={{
              ...source,
              changeOptions: changes =>
                discardDraft(() => source.changeOptions(changes)),
            }}
            spacingControl={saveImport.spacingControl}
            isParcelRegister={hasParcels}
          />
        }
      />
    </MapScreen>
  );
}
