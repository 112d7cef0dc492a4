import type { Machine, Path, VehicleProfile } from '@furrowline/contracts';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { EdgeSide } from '../../domain/boundary/recordedEdge';
import { createPreviewVehicle } from '../../services/paths/pathPreview';
import type { PositionSource } from '../../services/recording/recordingStorage';
import type { TerminalState } from '../../services/terminal/TerminalService';
import type { TerminalStatus } from '../../services/terminal/terminalStatus';
import { usePlatform } from '../context/platform';
import { useServices } from '../context/services';
import { useMachines } from '../hooks/useRecords';
import type { MachineChoice } from '../machines/machineSuggestion';
import { useMachineSuggestion } from '../machines/useMachineSuggestion';
import {
  useTerminalConnection,
  type TerminalConnectionControl,
} from '../machines/useTerminalConnection';
import type { Recording } from './recording/useRecording';

/** The machine that an editor previews for and takes positions from. */
export interface Tractor extends TerminalConnectionControl {
  machines: readonly Machine[];
  /** Undefined on an account without a machine. */
  machine: Machine | undefined;
  presetId: string | null;
  vehicle: VehicleProfile;
  hasPosition: boolean;
  selectMachine: (choice: MachineChoice) => void;
  /** Returns the latest status if it has a position. */
  getStatus: () => TerminalStatus | null;
  createSource: (side: EdgeSide) => PositionSource | undefined;
}

/** Looks for the terminal while the editor is open, unless that would prompt or drop another terminal. */
function useIdleConnection(connect: () => Promise<boolean>): void {
  const { terminal } = useServices();
  const { permissions, crashReporter } = usePlatform();
  useEffect(() => {
    if (terminal.store.getState().connectionState !== 'disconnected') {
      return;
    }
    let isMounted = true;
    permissions
      .checkPermission('bluetooth')
      .then(isGranted => isGranted && isMounted && connect())
      .catch(crashReporter.captureError);
    return () => {
      isMounted = false;
      if (terminal.store.getState().connectionState === 'connecting') {
        terminal.disconnect();
      }
    };
  }, [connect, terminal, permissions, crashReporter]);
}

/** Selects the user's choice, else the machine of `recording`, that of `path` or the suggested one. */
export function useTractor(path: Path | null, recording: Recording): Tractor {
  const { terminal } = useServices();
  const machines = useMachines().data ?? [];
  const [userChoice, selectMachine] = useState<MachineChoice>();
  const source = recording.header?.source;
  const recordedSelection = source?.kind === 'terminal' ? source : undefined;
  const savedChoice = {
    machineId: path?.previewMachineId,
    presetId: path?.previewPresetId,
  };
  const suggestion = useMachineSuggestion(
    userChoice ?? recordedSelection ?? savedChoice,
  );
  const machine = suggestion.machine ?? undefined;
  const presetId = suggestion.preset?.id ?? null;
  const vehicle = useMemo(
    () => createPreviewVehicle(machine, presetId),
    [machine, presetId],
  );

  const terminalId = machine?.terminalId;
  const connection = useTerminalConnection(terminalId);
  const { connect } = connection;
  const isRequired = recording.status === 'recording' && !!recordedSelection;
  useIdleConnection(connect);
  useEffect(() => {
    if (isRequired) {
      void connect();
    }
  }, [isRequired, connect]);

  const selectStatus = ({ status }: TerminalState): TerminalStatus | null =>
    status && status.terminalId === terminalId && status.fix !== 'none'
      ? status
      : null;

  return {
    ...connection,
    machines,
    machine,
    presetId,
    vehicle,
    hasPosition: useStore(terminal.store, state => !!selectStatus(state)),
    selectMachine,
    getStatus: () => selectStatus(terminal.store.getState()),
    createSource: side =>
      machine && {
        kind: 'terminal',
        machineId: machine.id,
        presetId,
        terminalId: machine.terminalId,
        side,
        implementWidthM: vehicle.implementWidthM,
      },
  };
}
