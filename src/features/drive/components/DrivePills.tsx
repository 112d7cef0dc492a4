import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { JOB_STATE_CHIPS } from '../../../shared/jobs/jobStateChips';
import { ConnectionChip, FixChip } from '../../../shared/machines/MachineChips';
import { useDriveState } from '../hooks/useDriveState';
import { useNudgeLabel } from '../hooks/useNudgeLabel';
import { isFinished } from '../utils/isFinished';
import { ApproachPill } from './ApproachGuide';

interface DrivePillsProps {
  terminalId: string | undefined;
  /** Shows the distance to the start, where the screen has no room for the instruments. */
  hasApproachPill: boolean;
}

export function DrivePills({
  terminalId,
  hasApproachPill,
}: DrivePillsProps): ReactElement {
  const { t } = useTranslation();
  const formatNudge = useNudgeLabel();
  const state = useDriveState(drive => drive.state);
  const isReversing = useDriveState(drive => drive.status?.reverse);
  const offsetCm = useDriveState(drive =>
    Math.round(drive.lateralOffsetM * 100),
  );
  return (
    <>
      {state && (
        <Chip
          {...JOB_STATE_CHIPS[state]}
          label={t(`job.state.${state}`)}
          testID="job-state"
        />
      )}
      {!!terminalId && <ConnectionChip terminalId={terminalId} />}
      <FixChip terminalId={terminalId} />
      {isReversing && (
        <Chip tone="warning" icon="alpha-r-box" label={t('drive.reverse')} />
      )}
      {offsetCm !== 0 && !isFinished(state) && (
        <Chip tone="info" label={formatNudge(offsetCm)} testID="nudge" />
      )}
      {hasApproachPill && <ApproachPill />}
    </>
  );
}
