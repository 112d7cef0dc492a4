import type notifee from '@notifee/react-native';
import type {
  AndroidForegroundServiceType,
  AndroidImportance,
  NotificationAndroid,
} from '@notifee/react-native';
import type { Notifications } from '../ports/device';

type Notifee = Pick<
  typeof notifee,
  | 'createChannel'
  | 'displayNotification'
  | 'registerForegroundService'
  | 'stopForegroundService'
>;

const LOW_IMPORTANCE: AndroidImportance.LOW = 2;
const HIGH_IMPORTANCE: AndroidImportance.HIGH = 4;
const CONNECTED_DEVICE: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE = 16;

const ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};

/** Call at the entry point: the service's runner must be registered before it starts. */
export function createNotifications(
  library: Notifee,
  isAndroid: boolean,
): Notifications {
  // JavaScript timers run in the background while the runner's promise is pending.
  let endRunner: (() => void) | undefined;
  // Serialises start and stop, so that a stop never overtakes a pending start.
  let serviceTransition: Promise<unknown> = Promise.resolve();
  library.registerForegroundService(
    () =>
      new Promise(resolve => {
        endRunner = resolve;
      }),
  );

  async function queueTransition(run: () => Promise<unknown>): Promise<void> {
    // On iOS the bluetooth-central background mode keeps the job alive.
    if (isAndroid) {
      serviceTransition = serviceTransition.then(run, run);
      await serviceTransition;
    }
  }

  return {
    async showNotification({ title, body, channelName }) {
      const channelId = await library.createChannel({
        id: 'alarms',
        name: channelName,
        importance: HIGH_IMPORTANCE,
      });
      await library.displayNotification({
        title,
        body,
        android: { ...ANDROID_OPTIONS, channelId },
      });
    },
    startForegroundService: ({ title, body, channelName }) =>
      queueTransition(async () => {
        const channelId = await library.createChannel({
          id: 'job',
          name: channelName,
          importance: LOW_IMPORTANCE,
        });
        await library.displayNotification({
          id: 'job',
          title,
          body,
          android: {
            ...ANDROID_OPTIONS,
            channelId,
            ongoing: true,
            asForegroundService: true,
            foregroundServiceTypes: [CONNECTED_DEVICE],
          },
        });
      }),
    stopForegroundService: () =>
      queueTransition(async () => {
        endRunner?.();
        await library.stopForegroundService();
      }),
  };
}
