import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  EDGE_SIDES,
  type EdgeSide,
} from '../../../domain/boundary/recordedEdge';
import type { PositionSource } from '../../../services/recording/recordingStorage';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { Column } from '../../../shared/components/Stack';
import { TractorPicker } from '../../../shared/fields/TractorPicker';
import type { Tractor } from '../../../shared/fields/useTractor';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface RecordingSetupDialogProps {
  tractor: Tractor;
  onStart: (source: PositionSource) => void;
  onClose: () => void;
}

export function RecordingSetupDialog({
  tractor,
  onStart,
  onClose,
}: RecordingSetupDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const [kind, setKind] = useState<PositionSource['kind']>(
    tractor.hasPosition ? 'terminal' : 'device',
  );
  const [side, setSide] = useState<EdgeSide>('right');
  const source = kind === 'device' ? { kind } : tractor.createSource(side);
  return (
    <Dialog title={t('fields.recording.setup.title')} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column gap="md">
          <SegmentedControl
            label={t('fields.recording.setup.method')}
            hint={t(`fields.recording.setup.methodHint.${kind}`)}
            options={
              [
                {
                  value: 'terminal',
                  icon: 'tractor',
                  label: t('fields.recording.setup.drive'),
                },
                {
                  value: 'device',
                  icon: 'walk',
                  label: t('fields.recording.setup.walk'),
                },
              ] as const
            }
            value={kind}
            onChange={setKind}
          />
          {!source && (
            <Banner tone="info" message={t('fields.recording.needsMachine')} />
          )}
          {source?.kind === 'terminal' && (
            <>
              <TractorPicker tractor={tractor} />
              <SegmentedControl
                label={t('fields.recording.setup.sideLabel')}
                hint={t(`fields.recording.setup.sideHint.${side}`, {
                  offset: formatQuantity(
                    'dimension',
                    source.implementWidthM / 2,
                  ),
                })}
                options={EDGE_SIDES.map(value => ({
                  value,
                  label: t(`fields.recording.setup.side.${value}`),
                }))}
                value={side}
                onChange={setSide}
              />
            </>
          )}
        </Column>
      </ScrollView>
      <Button
        isLarge
        icon="record-circle-outline"
        label={t('fields.recording.start')}
        isDisabled={!source}
        onPress={() => {
          onClose();
          onStart(source!);
        }}
      />
    </Dialog>
  );
}
