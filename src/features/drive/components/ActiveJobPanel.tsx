import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useTheme } from '../../../shared/context/theme';
import { useDriveState } from '../hooks/useDriveState';
import { JobHeading } from './JobHeading';
import { JobNotice } from './JobNotice';
import { NudgeControls } from './NudgeControls';
import { PassControls } from './PassControls';

/** The panel of a job in progress. Its adjustments fold away where the map needs the room. */
export function ActiveJobPanel({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useTheme();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const isSteering = useDriveState(
    drive => drive.state === 'running' || drive.isEngaging,
  );
  return (
    <>
      <JobNotice />
      <JobHeading>
        {!isLandscape && (
          <Button
            variant="secondary"
            icon={isAdjusting ? 'chevron-down' : 'tune-variant'}
            label={t(isAdjusting ? 'common.close' : 'drive.adjust')}
            onPress={() => setIsAdjusting(!isAdjusting)}
          />
        )}
      </JobHeading>
      {(isLandscape || isAdjusting) && (
        <>
          <NudgeControls />
          <PassControls />
          {!isSteering && (
            <Button
              variant="link"
              label={t('drive.switchJob')}
              onPress={onClose}
            />
          )}
        </>
      )}
    </>
  );
}
