// Two devices and the backend's real routes.
import { describeBackends } from '../../../dev/testing/describeBackends';
import {
  buildJob,
  buildJobSnapshot,
  buildMachine,
  buildPosition,
  buildRectangle,
  buildTrack,
  buildWorkPreset,
} from '../../../dev/testing/records';
import {
  buildJobParents,
  createInjectedClient,
  openSyncDevice,
  recordTrackPoints,
} from '../../../dev/testing/syncDevice';

describeBackends('two devices', backend => {
  let tablet;
  let phone;
  let sendRequest;
  let ids;

  async function synchronizeBoth() {
    for (const device of [tablet, phone, tablet]) {
      await device.synchronize();
    }
  }

  async function listConverged(resource) {
    const records = await tablet.database[resource].list();
    expect(new Set(await phone.database[resource].list())).toEqual(
      new Set(records),
    );
    return records;
  }

  beforeEach(async () => {
    const { accessToken } = await backend.registerAccount();
    sendRequest = jest.fn(
      createInjectedClient(backend.server, accessToken).sendRequest,
    );
    tablet = await openSyncDevice({ apiClient: { sendRequest } });
    phone = await openSyncDevice({ apiClient: { sendRequest } });
    const parents = buildJobParents();
    ids = parents.ids;
    await tablet.database.insertBatch(parents.batch);
    await synchronizeBoth();
    sendRequest.mockClear();
  });
  afterEach(() => Promise.all([tablet.close(), phone.close()]));

  test('edits of different attributes both survive, and only those are sent', async () => {
    const boundary = buildRectangle(40, 100);
    await tablet.database.fields.update(ids.fieldId, {
      name: 'East',
      boundary: buildRectangle(30, 100),
    });
    await phone.database.fields.update(ids.fieldId, { boundary });
    await synchronizeBoth();
    expect(await listConverged('fields')).toMatchObject([
      { name: 'East', boundary },
    ]);
    const [{ body }] = sendRequest.mock.calls.find(
      ([{ method }]) => method === 'PUT',
    );
    expect(body.changes).toEqual({ name: 'East' });
  });

  test('both of two boundaries are kept, and the user is told', async () => {
    const name = '田'.repeat(35) + '𠮷𠮷';
    await tablet.database.fields.update(ids.fieldId, {
      boundary: buildRectangle(40, 100),
      areaHa: 0.4,
    });
    await phone.database.fields.update(ids.fieldId, {
      name,
      boundary: buildRectangle(50, 100),
      areaHa: 0.5,
    });
    await synchronizeBoth();
    const newName = `${'田'.repeat(35)} (2)`;
    expect(await listConverged('fields')).toMatchObject([
      { id: ids.fieldId, name, boundary: buildRectangle(40, 100), areaHa: 0.4 },
      { name: newName, boundary: buildRectangle(50, 100), areaHa: 0.5 },
    ]);
    const { conflicts } = phone.sync.store.getState();
    expect(conflicts).toMatchObject([
      { resource: 'fields', originalName: name, newName },
    ]);
    await phone.sync.dismissConflict(conflicts[0].id);
    expect(phone.sync.store.getState().conflicts).toEqual([]);
  });

  test('a boundary pulled while the editor was open is kept when the editor saves', async () => {
    const [opened] = await phone.database.fields.list();
    const boundaries = [buildRectangle(50, 100), buildRectangle(40, 100)];
    await tablet.database.fields.update(
      opened.id,
      { boundary: boundaries[1] },
      opened,
    );
    await synchronizeBoth();
    await phone.database.fields.update(
      opened.id,
      { boundary: boundaries[0] },
      opened,
    );
    await synchronizeBoth();
    expect(
      (await listConverged('fields')).map(field => field.boundary),
    ).toEqual(boundaries);
    expect(phone.sync.store.getState().conflicts).toMatchObject([
      { kind: 'copiedRemote' },
    ]);
  });

  test('two previews of one path are no conflict', async () => {
    await tablet.database.paths.update(ids.pathId, { spacingM: 2 });
    await phone.database.paths.update(ids.pathId, { spacingM: 4 });
    await synchronizeBoth();
    expect(await listConverged('paths')).toMatchObject([{ spacingM: 4 }]);
  });

  test('both of two machines with one name are kept, and the user is told', async () => {
    await tablet.database.machines.create(buildMachine({ name: 'Kubota' }));
    const { id } = await phone.database.machines.create(
      buildMachine({ name: 'KUBOTA' }),
    );
    await synchronizeBoth();
    const machines = await listConverged('machines');
    expect(machines.map(machine => machine.name)).toEqual([
      'Tractor',
      'Kubota',
      'KUBOTA (2)',
    ]);
    expect(phone.sync.store.getState().conflicts).toMatchObject([
      { id, newName: 'KUBOTA (2)' },
    ]);
  });

  test('two machines swap names offline without a conflict', async () => {
    const { machines } = tablet.database;
    const { id } = await machines.create(buildMachine({ name: 'Kubota' }));
    await synchronizeBoth();
    await machines.update(id, { name: 'Temporary' });
    await machines.update(ids.machineId, { name: 'Kubota' });
    await machines.update(id, { name: 'Tractor' });
    await tablet.synchronize();
    await synchronizeBoth();
    expect(await listConverged('machines')).toMatchObject([
      { name: 'Kubota' },
      { id, name: 'Tractor' },
    ]);
    expect(tablet.sync.store.getState()).toMatchObject({
      conflicts: [],
      unsentCount: 0,
    });
  });

  test('a calibration never merges with antenna offsets that it was not measured with', async () => {
    await tablet.database.machines.update(ids.machineId, { calibrated: false });
    await synchronizeBoth();
    await tablet.database.machines.update(ids.machineId, { calibrated: true });
    await phone.database.machines.update(ids.machineId, { antennaOffsetXM: 1 });
    await synchronizeBoth();
    expect(await listConverged('machines')).toMatchObject([
      { calibrated: false, antennaOffsetXM: 1 },
    ]);
  });

  test('a calibration does not revert settings saved on another device', async () => {
    const { settings, calibration } = buildMachine();
    await tablet.database.machines.update(ids.machineId, {
      settings: { ...settings, maxSpeedKmh: 3 },
    });
    await phone.database.machines.update(ids.machineId, {
      calibration: { ...calibration, headingBiasDeg: 2 },
      settings: { ...settings, syncedToTerminal: false },
    });
    await phone.database.machines.update(ids.machineId, { settings });
    await synchronizeBoth();
    expect(await listConverged('machines')).toMatchObject([
      {
        calibration: { headingBiasDeg: 2 },
        settings: { maxSpeedKmh: 3, syncedToTerminal: false },
      },
    ]);
  });

  test('work presets added, edited and deleted on two devices merge one by one', async () => {
    const [a, b, c, d, e, f] = [...'abcdef'].map(name =>
      buildWorkPreset({ name }),
    );
    const widenPreset = preset => ({ ...preset, implementWidthM: 3 });
    const savePresets = ({ database }, presets) =>
      database.machines.update(ids.machineId, { presets });
    await savePresets(tablet, [a, b, c, d]);
    await synchronizeBoth();
    await savePresets(tablet, [widenPreset(a), b, d, e]);
    await savePresets(phone, [a, widenPreset(b), c, f]);
    await synchronizeBoth();
    const [{ presets }] = await listConverged('machines');
    expect(presets).toEqual([widenPreset(a), widenPreset(b), e, f]);
  });

  test('another device follows a running job and annotates it, without altering its progress', async () => {
    const snapshot = buildJobSnapshot();
    const { id } = await tablet.database.jobs.create(
      buildJob({ ...ids, state: 'running' }),
      snapshot,
    );
    await recordTrackPoints(tablet.database, id, 5);
    await synchronizeBoth();
    expect(await phone.database.jobs.getSnapshot(id)).toBeNull();
    await phone.sync.downloadJobs(id);

    await recordTrackPoints(tablet.database, id, 5);
    await phone.database.jobs.update(id, { note: 'Wet corner' });
    await synchronizeBoth();
    await Promise.all([
      phone.sync.downloadJobs(id),
      phone.sync.downloadJobs(id),
    ]);
    expect(await listConverged('jobs')).toMatchObject([
      { state: 'running', trackPointCount: 10, note: 'Wet corner' },
    ]);
    expect(await phone.database.jobs.getSnapshot(id)).toEqual(snapshot);
    expect(await phone.database.tracks.readTrack(id)).toEqual(
      await tablet.database.tracks.readTrack(id),
    );

    sendRequest.mockClear();
    await phone.sync.downloadJobs(id);
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('several jobs download in shared pages, and long tracks continue after them', async () => {
    const jobs = Array.from({ length: 20 }, (_, index) => {
      const snapshot = buildJobSnapshot();
      snapshot.route.segments[0].points = Array(2000).fill({ x: index, y: 0 });
      const track = buildTrack(index === 7 ? 33_000 : index);
      return { job: buildJob(ids), snapshot, track };
    });
    const jobIds = jobs.map(({ job }) => job.id);
    await tablet.database.insertBatch({ jobs });
    await synchronizeBoth();
    sendRequest.mockClear();
    await phone.sync.downloadJobs(...jobIds);
    expect(sendRequest.mock.calls.map(([{ path }]) => path)).toEqual([
      '/jobs/content',
      '/jobs/content',
      `/jobs/${jobIds[7]}/track`,
    ]);
    expect(JSON.stringify(await phone.database.jobs.readContents(jobIds))).toBe(
      JSON.stringify(await tablet.database.jobs.readContents(jobIds)),
    );
  });

  test('a path and a track that exceed one page arrive whole', async () => {
    const sourcePoints = Array.from({ length: 25_000 }, (_, index) =>
      buildPosition(index, 0),
    );
    const job = buildJob(ids);
    const track = buildTrack(33_000);
    await tablet.database.paths.update(ids.pathId, {
      sourcePoints,
      polyline: sourcePoints,
    });
    await tablet.database.insertBatch({
      jobs: [{ job, snapshot: buildJobSnapshot(), track }],
    });
    await synchronizeBoth();
    await phone.sync.downloadJobs(job.id);
    const path = await phone.database.paths.get(ids.pathId);
    expect(JSON.stringify(path.sourcePoints)).toBe(
      JSON.stringify(sourcePoints),
    );
    expect((await phone.database.tracks.readTrack(job.id)).t.join()).toBe(
      track.t.join(),
    );
  });
});
