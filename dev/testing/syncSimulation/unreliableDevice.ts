import type {
  ApiClient,
  ApiRequest,
} from '../../../src/platform/ports/apiClient';
import type { Clock } from '../../../src/platform/ports/common';
import { ApiError } from '../../../src/services/api/ApiError';
import { createTaskQueue } from '../../../src/services/database/taskQueue';
import { createNodeDatabaseOpener } from '../database';
import { injectStorageFault } from '../storageFault';
import { openSyncDevice, type SyncDevice } from '../syncDevice';

export const REQUEST_FAULTS = [
  'loseRequest',
  'loseResponse',
  'duplicate',
  'duplicateLater',
  'crash',
] as const;

/** What happens to one request. A function runs while the request is in flight. */
export type RequestEvent =
  | (typeof REQUEST_FAULTS)[number]
  | (() => Promise<void>)
  | null;

export interface UnreliableDevice {
  /** The running instance of the app. A crash replaces it. */
  app: SyncDevice;
  isSyncing: boolean;
  /** Runs one cycle that applies `events[n]` to request `n`. */
  synchronize(events: RequestEvent[]): Promise<void>;
  close(): Promise<void>;
}

interface UnreliableDeviceOptions {
  apiClient: ApiClient;
  clock: Clock;
  /** Receives the copies of requests that the network delivers late. */
  delayedRequests: (() => Promise<unknown>)[];
}

export async function openUnreliableDevice({
  apiClient,
  clock,
  delayedRequests,
}: UnreliableDeviceOptions): Promise<UnreliableDevice> {
  const connection = await createNodeDatabaseOpener()('simulation');
  const networkError = new ApiError({ code: 'network', message: 'Injected' });
  const eventQueue = createTaskQueue();
  let pendingEvents: RequestEvent[] = [];
  let hasCrashed = false;

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const event = pendingEvents.shift();
    const sendUnanswered = (): Promise<unknown> =>
      apiClient.sendRequest(request).catch(() => {});
    if (typeof event === 'function') {
      // A user does one thing at a time, also during concurrent requests.
      await eventQueue.enqueue(event);
    } else if (event === 'duplicateLater') {
      delayedRequests.push(sendUnanswered);
    } else if (event && event !== 'loseRequest') {
      await sendUnanswered();
    }
    if (event === 'loseRequest' || event === 'loseResponse' || hasCrashed) {
      throw networkError;
    }
    // The app receives this response, but crashes before it commits anything more.
    hasCrashed = event === 'crash';
    return apiClient.sendRequest(request);
  }

  function launchApp(): Promise<SyncDevice> {
    const openDatabase = injectStorageFault(
      async () => connection,
      () => hasCrashed,
    );
    return openSyncDevice({ apiClient: { sendRequest }, clock, openDatabase });
  }

  const device: UnreliableDevice = {
    app: await launchApp(),
    isSyncing: false,
    async synchronize(events) {
      pendingEvents = [...events];
      device.isSyncing = true;
      await device.app.sync.synchronize();
      device.isSyncing = false;
      pendingEvents = [];
      if (hasCrashed) {
        device.app.sync.dispose();
        hasCrashed = false;
        device.app = await launchApp();
      } else if (device.app.capturedErrors.length > 0) {
        throw device.app.capturedErrors[0];
      }
    },
    close: () => device.app.close(),
  };
  return device;
}
