import type { ReactElement } from 'react';
import { ConnectionChip, FixChip } from '../machines/MachineChips';
import type { Tractor } from './useTractor';

export function TractorChips({
  tractor,
}: {
  tractor: Tractor;
}): ReactElement | null {
  const terminalId = tractor.machine?.terminalId;
  return terminalId ? (
    <>
      <ConnectionChip terminalId={terminalId} />
      <FixChip terminalId={terminalId} />
    </>
  ) : null;
}
