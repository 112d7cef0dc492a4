import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAutomaticTurns } from '../../../domain/planner/pathKinds';
import { Chip } from '../../../shared/components/Chip';
import { IconButton } from '../../../shared/components/IconButton';
import { QueryView } from '../../../shared/components/QueryView';
import { PlanningBanner } from '../../../shared/fields/PlanningBanner';
import { RecordingActions } from '../../../shared/fields/recording/RecordingActions';
import { RecordingPanel } from '../../../shared/fields/recording/RecordingPanel';
import { useRecordingSources } from '../../../shared/fields/recording/useRecordingSources';
import { TractorChips } from '../../../shared/fields/TractorChips';
import { TractorMarker } from '../../../shared/fields/TractorMarker';
import { UndoButton } from '../../../shared/fields/UndoButton';
import { useEditorExit } from '../../../shared/fields/useEditorExit';
import { useFieldSources } from '../../../shared/fields/useFieldSources';
import { useFieldPaths, useRecord } from '../../../shared/hooks/useRecords';
import { MapScreen } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PathEditorPanel } from '../components/PathEditorPanel';
import { PathHandles } from '../components/PathHandles';
import { SavePathButton } from '../components/SavePathButton';
import { StartRecordingButton } from '../components/StartRecordingButton';
import { useDraftSource } from '../hooks/useDraftSource';
import {
  usePathEditor,
  type PathEditor,
  type PathEditorInput,
} from '../hooks/usePathEditor';
import { CONTROL_POINT_COUNTS, isRecordedMode } from '../state/pathDraft';
import type { PathEditorAction } from '../state/pathEditorReducer';

function PathEditorFooter({ editor }: { editor: PathEditor }): ReactElement {
  const { mode, state, recording, preview, hasChanges } = editor;
  const closeEditor = useEditorExit(hasChanges, recording);
  if (recording.isActive) {
    return (
      <RecordingActions
        recording={recording}
        onFinish={editor.finishRecording}
      />
    );
  }
  if (isRecordedMode(mode) && state.draft.line.length === 0) {
    return <StartRecordingButton editor={editor} />;
  }
  return (
    <>
      <PlanningBanner preview={preview} />
      <SavePathButton editor={editor} onSaved={closeEditor} />
    </>
  );
}

function PathEditorView(input: PathEditorInput): ReactElement {
  const { t } = useTranslation();
  const editor = usePathEditor(input);
  const { field, mode, state, dispatch, tractor, recording, preview } = editor;
  const [dragAction, setDragAction] = useState<PathEditorAction | null>(null);
  const scene = [
    ...useFieldSources(field, preview.plan),
    useDraftSource(editor, dragAction),
    ...useRecordingSources(recording),
  ];
  const manualTurnCount =
    preview.plan && hasAutomaticTurns({ mode, options: state.draft.options })
      ? preview.plan.summary.manualConnectionCount
      : 0;
  const isReversible =
    !!editor.definition && ['straight', 'curve', 'imported'].includes(mode);
  return (
    <MapScreen
      scene={scene}
      fitPositions={field.boundary}
      // The panel grows when the last point is placed.
      fitKey={state.draft.controlPoints.length === CONTROL_POINT_COUNTS[mode]}
      onPress={editor.handleMapPress}
      pills={
        <>
          <TractorChips tractor={tractor} />
          {manualTurnCount > 0 && (
            <Chip
              tone="warning"
              icon="alert"
              label={t('paths.editor.manualTurns', { count: manualTurnCount })}
            />
          )}
        </>
      }
      overlay={
        <>
          <TractorMarker tractor={tractor} />
          <PathHandles editor={editor} onDrag={setDragAction} />
        </>
      }
      buttons={
        !recording.isActive && (
          <>
            <UndoButton
              history={state}
              recording={recording}
              onUndo={() => dispatch({ type: 'undo' })}
            />
            {isReversible && (
              <IconButton
                variant="map"
                icon="swap-horizontal"
                label={t('paths.editor.reverse')}
                onPress={() => dispatch({ type: 'reverseDirection' })}
              />
            )}
          </>
        )
      }
      footer={<PathEditorFooter editor={editor} />}
    >
      {recording.isActive ? (
        <RecordingPanel
          recording={recording}
          tractor={tractor}
          hint={t('paths.hint.recording')}
        />
      ) : (
        <PathEditorPanel editor={editor} />
      )}
    </MapScreen>
  );
}

export function PathEditorScreen({
  navigation,
  route,
}: ScreenProps<'PathEditor'>): ReactElement {
  const { t } = useTranslation();
  const { fieldId, mode, pathId } = route.params;
  const fieldQuery = useRecord('fields', fieldId);
  const pathsQuery = useFieldPaths(fieldId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(`paths.mode.${mode}`) });
  }, [navigation, mode, t]);

  return (
    <QueryView query={fieldQuery}>
      {field => (
        <QueryView query={pathsQuery}>
          {paths => (
            <PathEditorView
              field={field}
              mode={mode}
              pathId={pathId}
              paths={paths}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
