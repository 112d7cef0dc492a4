import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useAction } from '../hooks/useAction';
import type { DraftHistory } from './draftHistory';
import type { Recording } from './recording/useRecording';

interface UndoButtonProps {
  history: DraftHistory<unknown>;
  recording: Pick<Recording, 'reopen'>;
  onUndo: () => void;
}

/** Undoing Finish returns to the paused recording, so that no tap discards a driven line. */
export function UndoButton({
  history,
  recording,
  onUndo,
}: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const reopenRecording = useAction(recording.reopen);

  function undoStep(): void {
    onUndo();
    if (history.draft === history.recordedDraft) {
      void reopenRecording.run();
    }
  }

  return (
    <IconButton
      variant="map"
      icon="undo"
      label={t('fields.editor.undo')}
      isDisabled={history.previousDrafts.length === 0}
      onPress={undoStep}
    />
  );
}
