import type { LatLon } from '@furrowline/contracts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRecorder,
  type Recorder,
} from '../../../services/recording/createRecorder';
import {
  computeGapLengthM,
  type RecordingState,
} from '../../../services/recording/recordingState';
import type { RecordingTarget } from '../../../services/recording/recordingStorage';
import { useFeedback } from '../../context/feedback';
import { usePlatform } from '../../context/platform';
import { useServices } from '../../context/services';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';

export interface Recording<EditorState = unknown>
  extends RecordingState<EditorState> {
  recorder: Recorder<EditorState>;
  /** Recording or paused. */
  isActive: boolean;
  /** Pauses and resolves to the points as one line, or to null when the user declines to join its gaps. */
  collectPoints: () => Promise<LatLon[] | null>;
  /** Loads the finished recording again, paused, unless its points are deleted. */
  reopen: () => Promise<void>;
}

const POINT_RENDER_INTERVAL_MS = 400;

/** Renders a change of status at once, and new points in batches. */
function useRecordingState<EditorState>({
  store,
}: Recorder<EditorState>): RecordingState<EditorState> {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function publishState(): void {
      clearTimeout(timer);
      timer = undefined;
      setState(store.getState());
    }
    const unsubscribe = store.subscribe((next, previous) => {
      if (next.pointCount > previous.pointCount) {
        timer ??= setTimeout(publishState, POINT_RENDER_INTERVAL_MS);
      } else {
        publishState();
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
  return state;
}

/** Runs the recorder of the editor `target`, which must not change while mounted. */
export function useRecording<EditorState>(
  target: RecordingTarget,
  onRestore: (editorState: EditorState) => void,
): Recording<EditorState> {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const { database, terminal } = useServices();
  const { geolocation, sound, crashReporter, keepAwake } = usePlatform();
  const [recorder] = useState(() =>
    createRecorder<EditorState>({
      target,
      database,
      terminal,
      geolocation,
      sound,
      crashReporter,
    }),
  );
  const state = useRecordingState(recorder);
  const isRecording = state.status === 'recording';
  const restoreRecording = useEffectEvent(
    useAction(async () => {
      const editorState = await recorder.restore();
      if (editorState) {
        onRestore(editorState);
      }
    }).run,
  );

  useEffect(() => {
    void restoreRecording();
    return () => recorder.dispose();
  }, [recorder]);

  useEffect(
    () => (isRecording ? keepAwake.acquire() : undefined),
    [isRecording, keepAwake],
  );

  async function collectPoints(): Promise<LatLon[] | null> {
    await recorder.pause();
    const { segments } = recorder.store.getState();
    const isAccepted =
      segments.length < 2 ||
      (await requestConfirmation({
        title: t('fields.recording.join.title'),
        message: t('fields.recording.join.message', {
          length: formatQuantity('length', computeGapLengthM(segments)),
        }),
        confirmLabel: t('fields.recording.join.confirm'),
      }));
    return isAccepted ? segments.flat() : null;
  }

  async function reopen(): Promise<void> {
    const editorState = await recorder.restore();
    if (editorState && recorder.store.getState().status === 'paused') {
      onRestore(editorState);
    }
  }

  return {
    ...state,
    recorder,
    isActive: isRecording || state.status === 'paused',
    collectPoints,
    reopen,
  };
}
