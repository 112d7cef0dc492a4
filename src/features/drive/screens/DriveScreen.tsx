import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { LoadingState } from '../../../shared/components/LoadingState';
import { useServices } from '../../../shared/context/services';
import { useTheme } from '../../../shared/context/theme';
import { MapScreen, useMapController } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ActiveJobPanel } from '../components/ActiveJobPanel';
import { CameraButton } from '../components/CameraButton';
import { CueCard } from '../components/CueCard';
import { DrivePills } from '../components/DrivePills';
import { Instruments } from '../components/Instruments';
import { JobControls } from '../components/JobControls';
import { JobStatistics } from '../components/JobStatistics';
import { JobSummary, JobSummaryActions } from '../components/JobSummary';
import { LiveOverlay } from '../components/LiveOverlay';
import { SelectionPanel } from '../components/SelectionPanel';
import { useDrivePhase } from '../hooks/useDrivePhase';
import { useDriveState } from '../hooks/useDriveState';
import { useJobChoice } from '../hooks/useJobChoice';
import { useJobScene } from '../hooks/useJobScene';
import { useJobSelection } from '../hooks/useJobSelection';
import { useMachineTerminal } from '../hooks/useMachineTerminal';
import type { MapOrientation } from '../utils/followCamera';

/** Fits the pickers and a blocker above the controls on a small phone. */
const PANEL_RESTING_RATIO = 0.57;

export function DriveScreen(props: ScreenProps<'Drive'>): ReactElement {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const { isTablet, isShort } = useTheme();
  const map = useMapController();
  const [orientation, setOrientation] = useState<MapOrientation>('headingUp');
  const phase = useDrivePhase();
  const job = useDriveState(state => state.job);
  const isRunning = useDriveState(drive => drive.state === 'running');
  const { choice, setChoice, isPending } = useJobChoice(props);
  const records = useJobSelection(choice, phase === 'selection');
  const terminalId = useMachineTerminal(job?.machineId ?? records.machine?.id);
  const field = job?.snapshot.field ?? records.field;
  const hasInstruments =
    phase === 'active' || (isTablet && phase === 'selection' && !!records.path);
  const hasPose = useDriveState(drive => drive.pose !== null);
  const isFollowing =
    isRunning ||
    (hasPose && phase === 'selection' && !records.isLoading && !field);

  useEffect(() => {
    if (isFollowing) {
      map.setCameraMode('follow');
    } else if (phase !== 'active') {
      map.setCameraMode('fit');
    }
  }, [map, isFollowing, phase]);

  function closeJob(): void {
    setChoice({});
    jobController.closeJob();
  }

  const statistics =
    phase === 'active' ? (
      <JobStatistics names={['pass', 'distance', 'area']} />
    ) : (
      records.machine &&
      records.path && (
        <JobStatistics names={['passCount', 'fieldArea', 'estimate']} />
      )
    );
  const footer =
    job && phase === 'summary' ? (
      <JobSummaryActions jobId={job.id} onClose={closeJob} />
    ) : (
      <>
        {!isShort && statistics}
        <JobControls selectedMachine={records.machine} />
      </>
    );

  return (
    <MapScreen
      controller={map}
      scene={useJobScene(field)}
      fitPositions={field?.boundary}
      fitKey={job?.fieldId ?? records.field?.id}
      overlay={<LiveOverlay orientation={orientation} />}
      header={hasInstruments && <Instruments />}
      pills={
        <DrivePills
          terminalId={terminalId}
          hasApproachPill={phase === 'selection' && !hasInstruments}
        />
      }
      notice={<CueCard />}
      buttons={
        <>
          <CameraButton
            orientation={orientation}
            onOrientationChange={setOrientation}
          />
          <IconButton
            variant="map"
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => props.navigation.navigate('Settings')}
          />
        </>
      }
      footer={footer}
      restingRatio={PANEL_RESTING_RATIO}
    >
      {phase === 'selection' && !isPending && (
        <SelectionPanel
          records={records}
          onChange={changes => setChoice({ ...choice, ...changes })}
        />
      )}
      {phase === 'loading' && <LoadingState />}
      {phase === 'active' && <ActiveJobPanel onClose={closeJob} />}
      {job && phase === 'summary' && <JobSummary job={job} />}
      {isShort && statistics}
    </MapScreen>
  );
}
