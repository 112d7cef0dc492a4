import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFaultCause, isUnfinished } from '../../../domain/job/jobStatus';
import { Banner, type BannerProps } from '../../../shared/components/Banner';
import { useDriveState, useIsSteering } from '../hooks/useDriveState';
import { RunningJobBar } from './RunningJobBar';

interface JobBannersProps {
  isDriveVisible: boolean;
  onOpenDrive?: () => void;
}

/** Stays dismissed until it is mounted again. */
function DismissibleBanner(props: BannerProps): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  return isDismissed ? null : (
    <Banner isFullWidth {...props} onDismiss={() => setIsDismissed(true)} />
  );
}

/** Shows the most urgent fault only, so that banners never crowd out the controls. */
function FaultBanner({
  action,
}: Pick<BannerProps, 'action'>): ReactElement | null {
  const { t } = useTranslation();
  const isUnconfirmed = useDriveState(state => state.isDisengageUnconfirmed);
  const cause = useDriveState(state =>
    state.isStorageFailing ? 'storageFailed' : state.pauseCause,
  );
  const fault = useDriveState(state => state.status?.fault);
  if (isUnconfirmed) {
    return (
      <Banner
        isFullWidth
        tone="danger"
        title={t('job.disengageUnconfirmed.title')}
        message={t('job.disengageUnconfirmed.remedy')}
        testID="fault-banner"
      />
    );
  }
  if (!cause || !isFaultCause(cause)) {
    return null;
  }
  const hasFault = cause === 'terminalFault' && !!fault;
  return (
    <DismissibleBanner
      key={cause}
      action={action}
      tone="danger"
      title={t(
        hasFault ? 'drive.banner.terminalFault' : `job.cause.${cause}.title`,
      )}
      message={t(
        hasFault ? `terminal.fault.${fault}` : `job.cause.${cause}.remedy`,
      )}
      testID="fault-banner"
    />
  );
}

function BatteryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { levelPercent, isLow, isCritical } = useDriveState(
    state => state.battery,
  );
  const isPauseCause = useDriveState(
    state => state.pauseCause === 'batteryCritical',
  );
  if (!isLow || isPauseCause) {
    return null;
  }
  return (
    <DismissibleBanner
      key={String(isCritical)}
      tone="danger"
      icon="battery-alert"
      title={t('job.battery.title', { levelPercent })}
      message={t('job.battery.remedy')}
      testID="battery-banner"
    />
  );
}

/** The job's faults and alarms, for the top of every screen. */
export function JobBanners({
  isDriveVisible,
  onOpenDrive,
}: JobBannersProps): ReactElement {
  const { t } = useTranslation();
  const isSteering = useIsSteering();
  const crossing = useDriveState(state => state.guidance?.predictedCrossing);
  const isFixDegraded = useDriveState(
    drive =>
      drive.isFixDegraded &&
      isUnfinished(drive.state) &&
      !isFaultCause(drive.pauseCause),
  );
  return (
    <View style={styles.stack}>
      {!isDriveVisible && isSteering && (
        <RunningJobBar onOpenDrive={onOpenDrive} />
      )}
      {!isDriveVisible && crossing && (
        <Banner
          isFullWidth
          tone="danger"
          title={t(`job.crossing.${crossing}`)}
        />
      )}
      <FaultBanner
        action={
          isDriveVisible || !onOpenDrive
            ? undefined
            : { label: t('drive.banner.open'), onPress: onOpenDrive }
        }
      />
      <BatteryBanner />
      {isFixDegraded && (
        <Banner
          isFullWidth
          tone="warning"
          title={t('job.fixDegraded.title')}
          message={t('job.fixDegraded.remedy')}
          testID="fix-banner"
        />
      )}
    </View>
  );
}

/** Repeats Pause and the faults above a dialog that is open during steering, which covers both. */
export function DialogJobBanners(): ReactElement | null {
  const isSteering = useIsSteering();
  const [hasSteered, setHasSteered] = useState(isSteering);
  if (isSteering && !hasSteered) {
    setHasSteered(true);
  }
  return hasSteered ? <JobBanners isDriveVisible={false} /> : null;
}

const styles = StyleSheet.create({ stack: { gap: 1 } });
