import { createOfflineMaps, type OfflineManager } from './offlineMaps';

const region = {
  id: 'field-1',
  southWest: { lat: 37, lon: 139 },
  northEast: { lat: 37.01, lon: 139.02 },
};

function createFixture() {
  const manager: jest.Mocked<OfflineManager> = {
    createPack: jest.fn().mockResolvedValue(undefined),
    getPacks: jest.fn(),
    deletePack: jest.fn().mockResolvedValue(undefined),
    unsubscribe: jest.fn(),
  };
  return { manager, offlineMaps: createOfflineMaps(manager, true) };
}

async function startDownload() {
  const fixture = createFixture();
  const onProgress = jest.fn();
  const download = fixture.offlineMaps.downloadPack(region, onProgress);
  await new Promise(setImmediate);
  const [options, reportProgress, reportError] =
    fixture.manager.createPack.mock.calls[0];
  const sendStatus = (state, completedResourceCount, requiredResourceCount) =>
    reportProgress(null, {
      state,
      completedResourceCount,
      requiredResourceCount,
      completedResourceSize: 500,
    });
  return { ...fixture, onProgress, download, options, sendStatus, reportError };
}

test('a download replaces the old pack, and reports progress until it is complete', async () => {
  const { manager, download, options, onProgress, sendStatus } =
    await startDownload();
  expect(manager.deletePack).toHaveBeenCalledWith('field-1');
  expect(options.bounds).toEqual([
    [139.02, 37.01],
    [139, 37],
  ]);
  sendStatus('active', 1, 4);
  sendStatus('complete', 4, 4);
  await download;
  expect(onProgress.mock.calls.map(([pack]) => pack.progressRatio)).toEqual([
    0.25, 1,
  ]);
});

test('a download error rejects and removes the listeners', async () => {
  const { manager, download, reportError } = await startDownload();
  reportError(null, { name: 'field-1', message: 'Disk full' });
  await expect(download).rejects.toThrow('Disk full');
  expect(manager.unsubscribe).toHaveBeenCalledWith('field-1');
});

test('a download that ends with missing tiles rejects', async () => {
  const { download, sendStatus } = await startDownload();
  sendStatus('complete', 3, 4);
  await expect(download).rejects.toThrow('incomplete');
});

test('deleting a pack resolves its pending download', async () => {
  const { offlineMaps, download } = await startDownload();
  await offlineMaps.deletePack('field-1');
  await expect(download).resolves.toBeUndefined();
});

test('a pack without a status is listed as empty', async () => {
  const { manager, offlineMaps } = createFixture();
  manager.getPacks.mockResolvedValue([
    {
      metadata: { region },
      status: async () => ({
        completedResourceCount: 2,
        requiredResourceCount: 2,
        completedResourceSize: 900,
      }),
    },
    {
      metadata: { region },
      status: () => Promise.reject(new Error('Pack not found')),
    },
  ]);
  expect(await offlineMaps.listPacks()).toEqual([
    { ...region, progressRatio: 1, sizeBytes: 900 },
    { ...region, progressRatio: 0, sizeBytes: 0 },
  ]);
});
