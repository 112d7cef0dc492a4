import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { blockSecondTap } from '../../../shared/components/DoubleTapGuard';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../shared/context/services';
import type { PickerOption } from '../../../shared/forms/OptionDialog';
import { Picker } from '../../../shared/forms/Picker';
import { useDriveState, useIsSteering } from '../hooks/useDriveState';

function PassPicker(): ReactElement {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const passCount = useDriveState(state => state.passCount);
  const workedPassNumbers = useDriveState(state => state.workedPassNumbers);
  const selectedPassNumber = useDriveState(state => state.selectedPassNumber);
  const options = useMemo<PickerOption<number | null>[]>(() => {
    const workedPasses = new Set(workedPassNumbers);
    const passNumbers = Array.from(
      { length: passCount },
      (_, index) => index + 1,
    );
    return [
      { value: null, label: t('drive.passes.nearest') },
      ...passNumbers.map(passNumber => ({
        value: passNumber,
        label: t('drive.passes.option', { passNumber }),
        detail: workedPasses.has(passNumber)
          ? t('drive.passes.worked')
          : undefined,
      })),
    ];
  }, [passCount, workedPassNumbers, t]);
  return (
    <Column isFlexible>
      <Picker
        label={t('drive.passes.next')}
        options={options}
        value={selectedPassNumber}
        onChange={jobController.selectPass}
      />
    </Column>
  );
}

/** Skips or picks a pass. The picker's dialog would cover Pause, so it is absent while steering. */
export function PassControls(): ReactElement {
  const { t } = useTranslation();
  const { jobController } = useServices();
  const isSteering = useIsSteering();
  const skippedPassNumbers = useDriveState(state => state.skippedPassNumbers);
  return (
    <Column>
      <Row align="flex-end">
        {!isSteering && <PassPicker />}
        <Button
          isFlexible={isSteering}
          variant="secondary"
          label={t(isSteering ? 'drive.passes.skipNext' : 'drive.passes.skip')}
          onPress={() => {
            blockSecondTap();
            jobController.skipPass();
          }}
        />
      </Row>
      {skippedPassNumbers.length > 0 && (
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {t('drive.passes.skipped', {
            passNumbers: skippedPassNumbers.join(', '),
          })}
        </Text>
      )}
    </Column>
  );
}
