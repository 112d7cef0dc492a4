import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanningError } from '../../../domain/planner';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Column } from '../../../shared/components/Stack';
import { FieldPicker } from '../../../shared/fields/FieldPicker';
import { PathPicker } from '../../../shared/fields/PathPicker';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { useMachines } from '../../../shared/hooks/useRecords';
import { MachinePicker } from '../../../shared/machines/MachinePicker';
import { useSaveMachineChoice } from '../../../shared/machines/useMachineSuggestion';
import { useDriveState } from '../hooks/useDriveState';
import {
  useJobPreparation,
  type JobPreparation,
} from '../hooks/useJobPreparation';
import type { JobChoice, SelectedRecords } from '../hooks/useJobSelection';
import { JobAdjustments } from './JobAdjustments';
import { JobNotice } from './JobNotice';
import { UnfinishedJobs } from './UnfinishedJobs';

/** Leads to the first record that a job needs and the account lacks. */
function SetupPrompt({ machine, field }: SelectedRecords): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderPrompt = (
    name: 'machine' | 'field' | 'path',
    onPress: () => void,
  ): ReactElement => (
    <Banner
      tone="info"
      title={t(`drive.setup.${name}.title`)}
      message={t(`drive.setup.${name}.message`)}
      action={{
        variant: 'primary',
        label: t(`drive.setup.${name}.action`),
        onPress,
      }}
    />
  );
  if (!machine) {
    return renderPrompt('machine', () => navigation.navigate('MachineEditor'));
  }
  return field
    ? renderPrompt('path', () =>
        navigation.navigate('FieldDetail', { fieldId: field.id }),
      )
    : renderPrompt('field', () => navigation.navigate('FieldEditor'));
}

function PreparationError({ error, retry }: JobPreparation): ReactElement {
  const { t } = useTranslation();
  return error instanceof PlanningError ? (
    <Banner tone="warning" title={t(`planner.error.${error.code}`)} />
  ) : (
    <Banner
      tone="danger"
      title={t('common.actionFailed')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

function LoadProgress(): ReactElement | null {
  const { t } = useTranslation();
  const ratio = useDriveState(state => state.loadProgress);
  return ratio ? (
    <ProgressBar ratio={ratio} label={t('drive.selection.planning')} />
  ) : null;
}

interface SelectionPanelProps {
  records: SelectedRecords;
  onChange: (changes: JobChoice) => void;
}

/** Picks the machine and path of the next job, which is planned as soon as both are known. */
export function SelectionPanel({
  records,
  onChange,
}: SelectionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { machine, preset, field, path, isLoading } = records;
  const machines = useMachines().data ?? [];
  const saveMachineChoice = useSaveMachineChoice();
  const preparation = useJobPreparation(records);
  const isReady = useDriveState(({ state }) => state === 'ready');
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (isReady && isAdjusting) {
    return <JobAdjustments onClose={() => setIsAdjusting(false)} />;
  }
  return (
    <>
      {!isLoading && !(machine && path) && <SetupPrompt {...records} />}
      {preparation.error && <PreparationError {...preparation} />}
      <UnfinishedJobs />
      <JobNotice />
      <LoadProgress />
      {machine && (
        <MachinePicker
          machines={machines}
          machineId={machine.id}
          presetId={preset?.id}
          onChange={choice => {
            onChange(choice);
            void saveMachineChoice(choice);
          }}
        />
      )}
      {machine && field && (
        <Column gap="none">
          <FieldRow>
            <FieldPicker
              fieldId={field.id}
              onChange={fieldId => onChange({ fieldId })}
            />
            <PathPicker
              fieldId={field.id}
              pathId={path?.id}
              onChange={pathId => onChange({ fieldId: field.id, pathId })}
            />
          </FieldRow>
          <Button
            variant="link"
            icon="tune-variant"
            label={t('drive.adjust')}
            isDisabled={!isReady}
            onPress={() => setIsAdjusting(true)}
          />
        </Column>
      )}
    </>
  );
}
