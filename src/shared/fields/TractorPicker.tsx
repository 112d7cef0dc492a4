import type { ReactElement } from 'react';
import { MachinePicker } from '../machines/MachinePicker';
import type { Tractor } from './useTractor';

export function TractorPicker({ tractor }: { tractor: Tractor }): ReactElement {
  return (
    <MachinePicker
      machines={tractor.machines}
      machineId={tractor.machine?.id}
      presetId={tractor.presetId}
      onChange={tractor.selectMachine}
    />
  );
}
