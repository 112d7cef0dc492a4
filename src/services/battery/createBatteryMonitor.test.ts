import { RecordingDevice } from '../../../dev/testing/RecordingDevice';
import { createI18n } from '../../i18n/createI18n';
import { createBatteryMonitor } from './createBatteryMonitor';

const { t } = createI18n('en');

function reportLevels(percents) {
  const device = new RecordingDevice();
  const monitor = createBatteryMonitor({ ...device.ports, t });
  percents.forEach(percent => device.setBatteryPercent(percent));
  return { device, state: monitor.store.getState() };
}

it.each([
  [21, false, false],
  [20, true, false],
  [6, true, false],
  [5, true, true],
  [null, false, false],
])(
  'classifies a float32 level of %p percent',
  (levelPercent, isLow, isCritical) => {
    const { state } = reportLevels([levelPercent]);
    expect(state).toEqual({ levelPercent, isLow, isCritical });
  },
);

it.each([
  [[21, null], 0],
  [[20, 19, 10, 5, 1], 1],
  [[20, 21, 20, 21, 20], 1],
  [[20, null, 19], 1],
  [[20, 25, 20], 2],
])('notifies for the levels %j %d times', (percents, expectedCount) => {
  const { device } = reportLevels(percents);
  expect(device.notifications.map(({ title }) => title)).toEqual(
    Array(expectedCount).fill('Battery low: 20%'),
  );
  expect(device.sounds).toHaveLength(expectedCount);
});
