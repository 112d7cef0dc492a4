import type { Machine } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isEngageable, isUnfinished } from '../../../domain/job/jobStatus';
import { Row } from '../../../shared/components/Stack';
import { useServices } from '../../../shared/context/services';
import { useDriveState } from '../hooks/useDriveState';
import { useEngageAction } from '../hooks/useEngageAction';
import { useIsArmed } from '../hooks/useIsArmed';
import { ControlButton } from './ControlButton';

/**
 * Start or Resume, Pause and Stop. Each keeps its position in every state, so a
 * repeated or late tap on Pause cannot engage steering.
 */
export function JobControls({
  selectedMachine,
}: {
  selectedMachine: Machine | null;
}): ReactElement {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const { machineId, state, isEngaging, isLoading, isConnected } =
    useDriveState(drive => ({
      machineId: drive.job?.machineId,
      state: drive.state,
      isEngaging: drive.isEngaging,
      isLoading: drive.loadProgress !== null,
      isConnected: drive.status !== null,
    }));
  const engagement = useEngageAction(machineId ?? selectedMachine?.id);
  const isArmed = useIsArmed();
  const canEngage =
    state === null
      ? selectedMachine?.calibrated === false
      : isEngageable(state) &&
        !isLoading &&
        (state !== 'interrupted' || isConnected);
  return (
    <Row align="stretch">
      <ControlButton
        tone="success"
        icon="play"
        label={t(isUnfinished(state) ? 'drive.resume' : 'drive.start')}
        isEnabled={canEngage && isArmed}
        isLoading={isEngaging}
        onPress={engagement.run}
      />
      <ControlButton
        tone="warning"
        icon="pause"
        label={t('drive.pause')}
        isEnabled={state === 'running' || isEngaging}
        onPress={jobController.pause}
      />
      <ControlButton
        tone="fault"
        icon="stop"
        label={t('drive.stop')}
        isEnabled={isUnfinished(state) || isEngaging}
        onPress={jobController.stop}
      />
    </Row>
  );
}
