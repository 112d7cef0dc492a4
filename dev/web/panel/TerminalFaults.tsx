import type { ReactElement } from 'react';
import {
  FIX_TYPES,
  TERMINAL_FAULTS,
} from '../../../src/services/terminal/terminalStatus';
import type { Simulator } from '../../simulator/createSimulator';
import { DEFAULT_LINK_CONDITIONS } from '../../simulator/radio';
import { Checkbox } from './Checkbox';

const LINK_DROP_DURATIONS_S = [2, 5, 30];
const POOR_LINK_CONDITIONS = {
  mtu: 23,
  writeLatencyMs: 30,
  lossRate: 0.05,
  duplicateRate: 0.02,
  corruptRate: 0.02,
  delayRate: 0.05,
};

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => onChange(options[target.selectedIndex])}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TerminalFaults({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const { terminal } = simulator;
  const { fix, fault } = terminal.getReport();
  return (
    <section>
      <h2>Terminal {terminal.terminalId}</h2>
      <Select
        label="Fix"
        options={FIX_TYPES}
        value={fix}
        onChange={terminal.setFix}
      />
      <Select
        label="Fault"
        options={['none', ...TERMINAL_FAULTS]}
        value={fault ?? 'none'}
        onChange={value => terminal.setFault(value === 'none' ? null : value)}
      />
      <Select
        label="Commands"
        options={['acknowledge', 'refuse', 'ignore']}
        value={terminal.getCommandMode()}
        onChange={terminal.setCommandMode}
      />
      <Checkbox
        label="Poor link (MTU 23, 5% loss)"
        isChecked={terminal.getLinkConditions().lossRate > 0}
        onChange={isPoor => {
          terminal.setLinkConditions(
            isPoor ? POOR_LINK_CONDITIONS : DEFAULT_LINK_CONDITIONS,
          );
          terminal.closeConnection();
        }}
      />
      <Checkbox
        label="Phone's Bluetooth is on"
        isChecked={simulator.isBluetoothEnabled()}
        onChange={simulator.setBluetoothEnabled}
      />
      <div>
        Drop the link for:{' '}
        {LINK_DROP_DURATIONS_S.map(durationS => (
          <button
            key={durationS}
            onClick={() => terminal.dropLink(durationS * 1000)}
          >
            {durationS} s
          </button>
        ))}
      </div>
      <button onClick={terminal.restart}>Restart terminal</button>
      <button onClick={terminal.pressBondingButton}>
        Press pairing button
      </button>
    </section>
  );
}
