import type { Machine } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  CALIBRATION_STEPS,
  isStepComplete,
  startStep,
} from '../../../domain/calibration/calibrationSession';
import { getInstallationKey } from '../../../domain/calibration/invalidation';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Row } from '../../../shared/components/Stack';
import { useRecord } from '../../../shared/hooks/useRecords';
import { StepIndicator } from '../../../shared/machines/StepIndicator';
import { useIsMachineLocked } from '../../../shared/machines/useIsMachineLocked';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { InstructionCard } from '../components/InstructionCard';
import { LiveValues } from '../components/LiveValues';
import { ResultCard } from '../components/ResultCard';
import { TerminalReadiness } from '../components/TerminalReadiness';
import { WizardLayout } from '../components/WizardLayout';
import { useCalibrationSession } from '../hooks/useCalibrationSession';
import { useSaveCalibration } from '../hooks/useSaveCalibration';

export function CalibrationScreen({
  route,
}: ScreenProps<'Calibration'>): ReactElement {
  const { t } = useTranslation();
  const query = useRecord('machines', route.params.machineId);
  return useIsMachineLocked(query.data ?? null) ? (
    <EmptyState
      icon="lock-outline"
      title={t('machines.locked.title')}
      message={t('machines.locked.message')}
    />
  ) : (
    <QueryView query={query}>
      {machine => (
        <CalibrationWizard
          key={getInstallationKey(machine)}
          machine={machine}
        />
      )}
    </QueryView>
  );
}

function CalibrationWizard({ machine }: { machine: Machine }): ReactElement {
  const { t } = useTranslation();
  const store = useCalibrationSession(machine);
  const step = useStore(store, session => session.step);
  const values = useStore(store, session => session.values);
  const isComplete = useStore(store, isStepComplete);
  const saveCalibration = useSaveCalibration(machine, values);
  const stepIndex = CALIBRATION_STEPS.indexOf(step);
  const isLastStep = stepIndex === CALIBRATION_STEPS.length - 1;
  const openStep = (index: number): void =>
    store.setState(startStep(CALIBRATION_STEPS[index], values));

  return (
    <WizardLayout
      steps={
        <StepIndicator
          labels={CALIBRATION_STEPS.map(name => t(`calibration.step.${name}`))}
          activeIndex={stepIndex}
        />
      }
      instruction={<InstructionCard store={store} />}
      readings={
        <>
          <LiveValues
            machine={machine}
            steerCentreDeg={values.steerCentreDeg}
          />
          <ResultCard values={values} />
        </>
      }
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label={t('calibration.repeat')}
            isDisabled={saveCalibration.isPending}
            onPress={() => openStep(stepIndex)}
          />
          <Button
            isFlexible
            isLarge
            label={t(isLastStep ? 'common.save' : 'common.next')}
            isDisabled={!isComplete}
            isLoading={saveCalibration.isPending}
            onPress={
              isLastStep ? saveCalibration.run : () => openStep(stepIndex + 1)
            }
          />
        </Row>
      }
    >
      {!saveCalibration.isPending && (
        <TerminalReadiness machine={machine} isPositionRequired={!isLastStep} />
      )}
    </WizardLayout>
  );
}
