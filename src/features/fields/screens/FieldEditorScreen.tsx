import type { Field } from '@furrowline/contracts';
import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionSource } from '../../../services/recording/recordingStorage';
import { QueryView } from '../../../shared/components/QueryView';
import { RecordingActions } from '../../../shared/fields/recording/RecordingActions';
import { RecordingPanel } from '../../../shared/fields/recording/RecordingPanel';
import { suggestName } from '../../../shared/fields/suggestName';
import { TractorChips } from '../../../shared/fields/TractorChips';
import { TractorMarker } from '../../../shared/fields/TractorMarker';
import { UndoButton } from '../../../shared/fields/UndoButton';
import { useTractor } from '../../../shared/fields/useTractor';
import { useAction } from '../../../shared/hooks/useAction';
import { useFields } from '../../../shared/hooks/useRecords';
import { DeviceMarker, MapScreen } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { FieldEditorActions } from '../components/FieldEditorActions';
import { FieldEditorPanel } from '../components/FieldEditorPanel';
import { FieldHandles } from '../components/FieldHandles';
import { LocationButtons } from '../components/LocationButtons';
import { RecordingSetupDialog } from '../components/RecordingSetupDialog';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { useFieldEditor } from '../hooks/useFieldEditor';
import { useFieldEditorMap } from '../hooks/useFieldEditorMap';
import { useInitialPositions } from '../hooks/useInitialPositions';

interface FieldEditorViewProps {
  fieldId: string | undefined;
  fields: Field[];
}

function FieldEditorView({
  fieldId,
  fields,
}: FieldEditorViewProps): ReactElement {
  const { t } = useTranslation();
  // A field that another device deletes meanwhile is saved as a new one.
  const field = fields.find(({ id }) => id === fieldId) ?? null;
  const [initialName] = useState(
    () =>
      field?.name ??
      suggestName(
        fields,
        number => t('fields.editor.defaultName', { number }),
        fields.length + 1,
      ),
  );
  const otherFields = useMemo(
    () => fields.filter(({ id }) => id !== fieldId),
    [fields, fieldId],
  );
  const editor = useFieldEditor(fieldId, field, initialName);
  const { recording } = editor;
  const tractor = useTractor(null, recording);
  const device = useDeviceLocation(!field && !tractor.hasPosition);
  const { mapProps, isZoomedOut, setDraggedEdges } = useFieldEditorMap(
    editor,
    otherFields,
    useInitialPositions(tractor, device.position, otherFields.at(-1)),
  );
  const isDriving =
    recording.isActive && recording.header?.source.kind === 'terminal';
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const startRecording = useAction(async (source: PositionSource) => {
    if (source.kind === 'terminal' || (await device.requestAccess())) {
      await recording.start(source);
    }
  });

  return (
    <>
      <MapScreen
        {...mapProps}
        pills={<TractorChips tractor={tractor} />}
        overlay={
          <>
            {device.position && !isDriving && (
              <DeviceMarker position={device.position} />
            )}
            <TractorMarker tractor={tractor} />
            {!recording.isActive && (
              <FieldHandles editor={editor} onDragEdges={setDraggedEdges} />
            )}
          </>
        }
        buttons={
          <>
            <LocationButtons tractor={tractor} device={device} />
            {!recording.isActive && (
              <UndoButton
                history={editor.state}
                recording={recording}
                onUndo={() => editor.dispatch({ type: 'undo' })}
              />
            )}
          </>
        }
        footer={
          recording.isActive ? (
            <RecordingActions
              recording={recording}
              onFinish={recording.finish}
            />
          ) : (
            <FieldEditorActions
              editor={editor}
              onRecord={() => setIsSetupOpen(true)}
            />
          )
        }
      >
        {recording.isActive ? (
          <RecordingPanel
            recording={recording}
            tractor={tractor}
            hint={t('fields.recording.edgeHint')}
          />
        ) : (
          <FieldEditorPanel editor={editor} isZoomedOut={isZoomedOut} />
        )}
      </MapScreen>
      {isSetupOpen && (
        <RecordingSetupDialog
          tractor={tractor}
          onStart={startRecording.run}
          onClose={() => setIsSetupOpen(false)}
        />
      )}
    </>
  );
}

export function FieldEditorScreen({
  navigation,
  route,
}: ScreenProps<'FieldEditor'>): ReactElement {
  const { t } = useTranslation();
  const fieldId = route.params?.fieldId;
  const fieldsQuery = useFields();

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(fieldId ? 'fields.edit' : 'fields.add') });
  }, [navigation, fieldId, t]);

  return (
    <QueryView query={fieldsQuery}>
      {fields => <FieldEditorView fieldId={fieldId} fields={fields} />}
    </QueryView>
  );
}
