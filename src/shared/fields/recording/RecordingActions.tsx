import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { blockSecondTap } from '../../components/DoubleTapGuard';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { useFeedback } from '../../context/feedback';
import { useAction } from '../../hooks/useAction';
import type { Recording } from './useRecording';

interface RecordingActionsProps {
  recording: Recording;
  onFinish: () => Promise<void>;
}

export function RecordingActions({
  recording: { recorder, status, pointCount },
  onFinish,
}: RecordingActionsProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const finish = useAction(onFinish);
  const cancel = useAction(async () => {
    const isConfirmed =
      pointCount < 2 ||
      (await requestConfirmation({
        title: t('fields.recording.discard.title'),
        message: t('fields.recording.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await recorder.cancel();
    }
  });
  const isRecording = status === 'recording';
  const toggleRecording = isRecording ? recorder.pause : recorder.resume;
  return (
    <Row>
      <IconButton
        variant="outlined"
        icon="trash-can-outline"
        color="dangerText"
        label={t('fields.recording.discard.action')}
        onPress={cancel.run}
      />
      <Button
        isLarge
        isFlexible
        variant={isRecording ? 'warning' : 'positive'}
        label={t(
          isRecording ? 'fields.recording.pause' : 'fields.recording.resume',
        )}
        onPress={() => {
          blockSecondTap();
          toggleRecording();
        }}
      />
      <Button
        isLarge
        isFlexible
        label={t('fields.recording.finish')}
        isDisabled={pointCount < 3}
        isLoading={finish.isPending}
        onPress={finish.run}
      />
    </Row>
  );
}
