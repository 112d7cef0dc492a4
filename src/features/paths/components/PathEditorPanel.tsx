import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components/Text';
import { EditorHint } from '../../../shared/fields/EditorHint';
import { RouteSummary } from '../../../shared/fields/RouteSummary';
import { TractorPicker } from '../../../shared/fields/TractorPicker';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { PathEditor } from '../hooks/usePathEditor';
import { isRecordedMode } from '../state/pathDraft';
import type { PathEditorState } from '../state/pathEditorReducer';
import { APlusInputs } from './APlusInputs';
import { LargestRectangleButton } from './LargestRectangleButton';
import { PassAngleInputs } from './PassAngleInputs';
import { PathOptionInputs } from './PathOptionInputs';
import { StartRecordingButton } from './StartRecordingButton';
import { TractorPointButtons } from './TractorPointButtons';

/** Returns the instruction for the next step, or undefined when the geometry is complete. */
function selectHintKey({
  mode,
  draft,
}: PathEditorState): ParseKeys | undefined {
  const steps: Record<typeof mode, ParseKeys[]> = {
    straight: ['paths.hint.pointA', 'paths.hint.pointB'],
    aplus: ['paths.hint.aplus'],
    rectangle: [
      'paths.hint.firstCorner',
      'paths.hint.secondCorner',
      'paths.hint.oppositeSide',
    ],
    curve: ['paths.hint.curve'],
    memory: ['paths.hint.memory'],
    auto: [],
    imported: [],
  };
  return steps[mode][draft.controlPoints.length + draft.line.length];
}

export function PathEditorPanel({
  editor,
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { mode, state, tractor, headingForm, preview } = editor;
  const { line } = state.draft;
  const hintKey = selectHintKey(state);
  return (
    <>
      {hintKey && <EditorHint text={t(hintKey)} />}
      {mode === 'aplus' && <APlusInputs control={headingForm.control} />}
      {(mode === 'straight' || mode === 'aplus') && tractor.machine && (
        <TractorPointButtons editor={editor} />
      )}
      {mode === 'auto' && <PassAngleInputs editor={editor} />}
      {mode === 'rectangle' && <LargestRectangleButton editor={editor} />}
      {!hintKey && <RouteSummary mode={mode} preview={preview} />}
      {tractor.machine && (!hintKey || isRecordedMode(mode)) && (
        <TractorPicker tractor={tractor} />
      )}
      {!tractor.machine && !hintKey && (
        <Text variant="caption" color="secondaryText">
          {t('paths.editor.defaultWidth', {
            width: formatQuantity('dimension', tractor.vehicle.implementWidthM),
          })}
        </Text>
      )}
      {!hintKey && <PathOptionInputs editor={editor} />}
      {isRecordedMode(mode) && line.length > 0 && (
        <StartRecordingButton editor={editor} />
      )}
    </>
  );
}
