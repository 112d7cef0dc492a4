import { createDemoSupportItems } from '../../../dev/server/demo/demoSupportItems';
import { openTestDatabase } from '../../../dev/testing/database';
import { buildDealers } from '../../../dev/testing/dealers';
import { ApiError } from '../api/ApiError';
import { createSupportService } from './createSupportService';

const PAGE_SIZE = 4;
const DEALERS = buildDealers(10);
const ITEMS = createDemoSupportItems('https://example.com');

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function createDevice() {
  const fileNames = new Set();
  const device = {
    isOnline: true,
    timeMs: 0,
    entries: { '/dealers': DEALERS, '/support-items': ITEMS },
    database: await openTestDatabase(),
    clock: { getWallTimeMs: () => device.timeMs },
    crashReporter: { captureError: jest.fn() },
    connectivity: {
      subscribe(listener) {
        device.reportConnectivity = listener;
        listener(device.isOnline);
        return () => {};
      },
    },
    apiClient: {
      sendRequest: jest.fn(async ({ path, query: { offset } }) => {
        if (!device.isOnline) {
          throw new ApiError({ code: 'network', message: 'offline' });
        }
        const entries = device.entries[path].slice(offset);
        return {
          entries: entries.slice(0, PAGE_SIZE),
          hasMore: entries.length > PAGE_SIZE,
        };
      }),
    },
    pdfStorage: {
      listFileNames: async () => [...fileNames],
      downloadFile: jest.fn(async (_url, fileName) => fileNames.add(fileName)),
      getFileUri: async fileName => `file:///${fileName}`,
      deleteFile: async fileName => fileNames.delete(fileName),
    },
  };
  return device;
}

function waitForCatalogs({ store }, fetchedAtMs) {
  return new Promise(resolve =>
    store.subscribe(({ catalogs, refreshStatus }) => {
      if (catalogs?.fetchedAtMs === fetchedAtMs && refreshStatus === 'idle') {
        resolve(catalogs);
      }
    }),
  );
}

test('every page is cached unasked, and shown offline after a restart', async () => {
  const device = await createDevice();
  await waitForCatalogs(createSupportService(device), 0);
  device.isOnline = false;
  const service = createSupportService(device);
  await service.refreshCatalogs();
  expect(service.store.getState()).toEqual({
    catalogs: { dealers: DEALERS, items: ITEMS, fetchedAtMs: 0 },
    refreshStatus: 'failed',
  });
  expect(device.crashReporter.captureError).not.toHaveBeenCalled();
});

test('a reconnect refreshes the cache only once it is a day old', async () => {
  const device = await createDevice();
  const service = createSupportService(device);
  await service.refreshCatalogs();
  device.apiClient.sendRequest.mockClear();
  device.entries['/dealers'] = [];
  device.timeMs = 23 * 3600_000;
  device.reportConnectivity(true);
  await flushPromises();
  expect(device.apiClient.sendRequest).not.toHaveBeenCalled();

  device.timeMs = 25 * 3600_000;
  device.reportConnectivity(true);
  expect((await waitForCatalogs(service, device.timeMs)).dealers).toEqual([]);
});

test('a manual downloads once, and again only after a failure', async () => {
  const device = await createDevice();
  const { manuals } = createSupportService(device);
  const { url } = ITEMS[0];
  device.pdfStorage.downloadFile.mockRejectedValueOnce(new Error('offline'));
  await expect(manuals.openManual(url)).rejects.toThrow('offline');
  expect(await manuals.isManualStored(url)).toBe(false);

  const [uri] = await Promise.all([url, url].map(manuals.openManual));
  expect(await manuals.openManual(url)).toBe(uri);
  expect(device.pdfStorage.downloadFile).toHaveBeenCalledTimes(2);
});

test('a refresh deletes the copy of a withdrawn manual only', async () => {
  const device = await createDevice();
  const { manuals, refreshCatalogs } = createSupportService(device);
  await refreshCatalogs();
  const urls = ITEMS.slice(0, 2).map(item => item.url);
  await Promise.all(urls.map(manuals.openManual));
  device.entries['/support-items'] = ITEMS.slice(1);
  await refreshCatalogs();
  expect(await Promise.all(urls.map(manuals.isManualStored))).toEqual([
    false,
    true,
  ]);
});
