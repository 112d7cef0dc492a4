import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useTheme } from '../../../shared/context/theme';
import { useDriveState, useIsSteering } from '../hooks/useDriveState';
import { JobAdjustments } from './JobAdjustments';
import { JobHeading } from './JobHeading';
import { JobNotice } from './JobNotice';
import { NudgeControls } from './NudgeControls';
import { PassControls } from './PassControls';

/** The panel of a job in progress. Only a landscape tablet has room to keep its adjustments open. */
export function ActiveJobPanel({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useTheme();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isTurning = useDriveState(state => state.pauseCause === 'endOfPass');
  const closeButton = !useIsSteering() && (
    <Button variant="link" label={t('drive.switchJob')} onPress={onClose} />
  );
  if (isTablet && isLandscape) {
    return (
      <>
        <JobNotice />
        <JobHeading />
        <Column gap="xs">
          <Text variant="label" color="secondaryText">
            {t('drive.nudge.title')}
          </Text>
          <NudgeControls />
        </Column>
        <PassControls />
        {closeButton}
      </>
    );
  }
  if (isAdjusting) {
    return <JobAdjustments onClose={() => setIsAdjusting(false)} />;
  }
  return (
    <>
      <JobNotice />
      <JobHeading>
        <Button
          variant="secondary"
          icon="tune-variant"
          label={t('drive.adjust')}
          onPress={() => setIsAdjusting(true)}
        />
      </JobHeading>
      {!isTurning && closeButton}
    </>
  );
}
