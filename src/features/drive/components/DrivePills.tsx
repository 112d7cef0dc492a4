import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../shared/components/Chip';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { JOB_STATE_CHIPS } from '../../../shared/jobs/jobStateChips';
import { ConnectionChip, FixChip } from '../../../shared/machines/MachineChips';
import { useDriveState } from '../hooks/useDriveState';
import { useNudgeLabel } from '../hooks/useNudgeLabel';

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
  const { formatQuantity } = useFormatter();
  const formatNudge = useNudgeLabel();
  const state = useDriveState(drive => drive.state);
  const isReversing = useDriveState(drive => drive.status?.reverse);
  const offsetCm = useDriveState(drive =>
    Math.round(drive.lateralOffsetM * 100),
  );
  const distance = useDriveState(({ guidance }) =>
    hasApproachPill && guidance?.approach
      ? formatQuantity('distance', guidance.approach.distanceM)
      : null,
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
      {offsetCm !== 0 && (
        <Chip tone="info" label={formatNudge(offsetCm)} testID="nudge" />
      )}
      {distance !== null && (
        <Chip
          tone="info"
          icon="flag-variant"
          label={t('drive.approachPill', { distance })}
        />
      )}
    </>
  );
}
