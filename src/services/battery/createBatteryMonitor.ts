import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type {
  Battery,
  Notifications,
  Sound,
} from '../../platform/ports/device';
import type { BatteryMonitor, BatteryState } from './BatteryMonitor';

const LOW_PERCENT = 20;
const CRITICAL_PERCENT = 5;
/** A weak charger holds the level between 20% and 21%, which counts as one drop. */
const REARM_PERCENT = 22;

export interface BatteryMonitorDependencies {
  battery: Battery;
  notifications: Pick<Notifications, 'showNotification'>;
  sound: Sound;
  t: TFunction;
}

export function createBatteryMonitor({
  battery,
  notifications,
  sound,
  t,
}: BatteryMonitorDependencies): BatteryMonitor {
  const store = createStore<BatteryState>(() => ({
    levelPercent: null,
    isLow: false,
    isCritical: false,
  }));
  let isAlarmArmed = true;

  function raiseAlarm(levelPercent: number): void {
    sound.playSound('alarm');
    notifications
      .showNotification({
        title: t('job.battery.title', { levelPercent }),
        body: t('job.battery.remedy'),
        channelName: t('job.battery.channelName'),
      })
      // The banner and the sound remain when notifications are denied.
      .catch(() => {});
  }

  function handleLevel(level: number | null): void {
    if (level === null) {
      store.setState(store.getInitialState());
      return;
    }
    const levelPercent = Math.round(level * 100);
    const isLow = levelPercent <= LOW_PERCENT;
    store.setState({
      levelPercent,
      isLow,
      isCritical: levelPercent <= CRITICAL_PERCENT,
    });
    if (isLow && isAlarmArmed) {
      isAlarmArmed = false;
      raiseAlarm(levelPercent);
    } else if (levelPercent >= REARM_PERCENT) {
      isAlarmArmed = true;
    }
  }

  return { store, dispose: battery.subscribe(handleLevel) };
}
