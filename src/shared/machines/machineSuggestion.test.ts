import { buildMachine } from '../../../dev/testing/records';
import { suggestMachine } from './machineSuggestion';

const presets = [{ id: 'rotary' }, { id: 'planter' }];
const machines = [
  buildMachine({ id: 'new', terminalId: 'FL-1', calibrated: false }),
  buildMachine({ id: 'red', terminalId: 'FL-2', calibrated: true, presets }),
  buildMachine({
    id: 'blue',
    terminalId: 'FL-2',
    calibrated: true,
    calibration: { performedAt: '2026-05-02T00:00Z' },
  }),
];

function buildUsage(day, machineId, presetId = null, deviceId = 'phone') {
  return { machineId, presetId, deviceId, startedAt: `2026-05-0${day}T00:00Z` };
}

function suggestIds(choice, usages, terminalId = null) {
  const context = { machines, usages, terminalId, deviceId: 'phone' };
  const { machine, preset } = suggestMachine(choice, context);
  return [machine.id, preset?.id ?? null];
}

test('without usages, suggests a calibrated machine at its own width', () => {
  expect(suggestIds({}, [])).toEqual(['red', null]);
});

test("prefers this device's latest usage to another operator's", () => {
  const usages = [
    buildUsage(1, 'red', 'planter'),
    buildUsage(3, 'blue', null, 'tablet'),
    buildUsage(2, 'red', 'rotary'),
    buildUsage(4, 'deleted'),
  ];
  expect(suggestIds({}, usages)).toEqual(['red', 'rotary']);
});

test('stays on the connected terminal', () => {
  const usages = [buildUsage(1, 'blue'), buildUsage(2, 'new')];
  expect(suggestIds({}, usages, 'FL-2')).toEqual(['blue', null]);
});

test('a shared terminal moves to the machine calibrated since the last job', () => {
  expect(suggestIds({}, [buildUsage(1, 'red')], 'FL-2')[0]).toBe('blue');
  expect(suggestIds({}, [buildUsage(3, 'red')], 'FL-2')[0]).toBe('red');
});

test('a chosen machine gets its last preset unless one is chosen', () => {
  const usages = [buildUsage(1, 'red', 'planter'), buildUsage(2, 'blue')];
  const choice = { machineId: 'red' };
  expect(suggestIds(choice, usages, 'FL-1')).toEqual(['red', 'planter']);
  expect(suggestIds({ ...choice, presetId: null }, usages)[1]).toBeNull();

  usages.push({ ...buildUsage(3, 'red'), presetId: undefined });
  expect(suggestIds({}, usages)).toEqual(['red', 'planter']);
});
