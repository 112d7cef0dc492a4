import type { Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { closeRecordedEdge } from '../../../domain/boundary/recordedEdge';
import { SAMPLING_BY_SOURCE } from '../../../services/recording/positionSamples';
import type { PositionSource } from '../../../services/recording/recordingStorage';
import { useFeedback } from '../../../shared/context/feedback';
import {
  useRecording,
  type Recording,
} from '../../../shared/fields/recording/useRecording';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type {
  FieldEditorAction,
  FieldEditorState,
} from '../state/fieldEditorReducer';

type StoredEditorState = Pick<FieldEditorState, 'draft' | 'tool'>;

export interface EdgeRecording extends Recording<StoredEditorState> {
  start: (source: PositionSource) => Promise<void>;
  /** Closes the recorded lap into the boundary or a new obstacle. */
  finish: () => Promise<void>;
}

export function useEdgeRecording(
  fieldId: string | undefined,
  { draft, tool }: FieldEditorState,
  dispatch: Dispatch<FieldEditorAction>,
): EdgeRecording {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { showToast, requestConfirmation } = useFeedback();
  const recording = useRecording<StoredEditorState>(
    { kind: 'field', fieldId },
    editorState => dispatch({ type: 'restore', ...editorState }),
  );
  const { recorder } = recording;

  async function finish(): Promise<void> {
    const points = await recording.collectPoints();
    const { header, segments } = recorder.store.getState();
    if (!points || !header) {
      return;
    }
    const { kind } = header.source;
    const { toleranceM } = SAMPLING_BY_SOURCE[kind];
    const { ring, openLengthM } = closeRecordedEdge(points, toleranceM);
    if (ring.length < 3) {
      showToast(t('fields.recording.noArea'), 'danger');
      return;
    }
    const isAccepted =
      openLengthM === 0 ||
      (await requestConfirmation({
        title: t('fields.recording.close.title'),
        message: t('fields.recording.close.message', {
          length: formatQuantity('length', openLengthM),
        }),
        confirmLabel: t('fields.recording.join.confirm'),
      }));
    if (isAccepted) {
      dispatch({
        type: 'applyRecording',
        ring,
        boundarySource: kind === 'device' ? 'walked' : 'driven',
        isAccurate:
          header.isRtkFixed && segments.length === 1 && openLengthM === 0,
      });
      await recorder.finish();
    }
  }

  return {
    ...recording,
    start: source => recorder.start(source, { draft, tool }),
    finish,
  };
}
