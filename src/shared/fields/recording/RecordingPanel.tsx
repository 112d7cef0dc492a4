import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { computeGapLengthM } from '../../../services/recording/recordingState';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { Statistic } from '../../components/Statistic';
import { useFeedback } from '../../context/feedback';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { ConnectionBanner } from '../../machines/ConnectionBanner';
import { EditorHint } from '../EditorHint';
import type { Tractor } from '../useTractor';
import type { Recording } from './useRecording';

interface RecordingPanelProps {
  recording: Recording;
  tractor: Tractor;
  /** Says where to go while all is well. */
  hint: string;
}

function StatusNotice({
  recording,
  tractor,
  hint,
}: RecordingPanelProps): ReactElement {
  const { t } = useTranslation();
  const { status, pauseCause, hasPosition, header } = recording;
  if (pauseCause === 'writeFailed' || pauseCause === 'pointLimit') {
    return (
      <Banner
        tone="danger"
        message={t(`fields.recording.paused.${pauseCause}`)}
      />
    );
  }
  if (status === 'recording' && !hasPosition && header) {
    return header.source.kind === 'terminal' && tractor.problem ? (
      <ConnectionBanner problem={tractor.problem} />
    ) : (
      <Banner
        tone="warning"
        message={t(`fields.recording.noPosition.${header.source.kind}`)}
      />
    );
  }
  return (
    <EditorHint
      text={pauseCause ? t(`fields.recording.paused.${pauseCause}`) : hint}
    />
  );
}

export function RecordingPanel(props: RecordingPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const { recorder, status, segments, lengthM } = props.recording;
  const cutBack = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('fields.recording.cutBack.title'),
      message: t('fields.recording.cutBack.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await recorder.removeLastSegment();
    }
  });
  return (
    <>
      <Row>
        <Statistic
          isLarge
          label={t('fields.recording.length')}
          value={formatQuantity('distance', lengthM)}
          testID="recorded-length"
        />
        {status === 'recording' ? (
          <Chip
            tone="danger"
            icon="record"
            label={t('fields.recording.isRecording')}
          />
        ) : (
          <Chip
            tone="warning"
            icon="pause"
            label={t('fields.recording.isPaused')}
          />
        )}
      </Row>
      <StatusNotice {...props} />
      {segments.length > 1 && (
        <Banner
          tone="warning"
          message={t('fields.recording.gap', {
            length: formatQuantity('length', computeGapLengthM(segments)),
          })}
          action={{
            label: t('fields.recording.cutBack.action'),
            onPress: cutBack.run,
          }}
        />
      )}
    </>
  );
}
