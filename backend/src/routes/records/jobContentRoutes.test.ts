import {
  encodeTrackChunks,
  packTrackChunks,
  sliceTrack,
  unpackTrackChunks,
} from '@furrowline/contracts';
import {
  describeBackends,
  expectRefusal,
} from '../../../../dev/testing/describeBackends';
import { postFarmRecords } from '../../../../dev/testing/recordRequests';
import { buildJobSnapshot, buildTrack } from '../../../../dev/testing/records';

const track = buildTrack(30);
const snapshot = buildJobSnapshot();

function packPoints(start, end, firstSequenceNumber = start) {
  return packTrackChunks(
    encodeTrackChunks(sliceTrack(track, start, end), firstSequenceNumber),
  );
}

describeBackends('job content routes', backend => {
  let account;
  let sendRequest;
  let path;

  beforeAll(async () => {
    ({ account, sendRequest } = await backend.registerAccount());
  });
  beforeEach(async () => {
    path = `/jobs/${(await postFarmRecords(sendRequest)).jobs.id}`;
    await sendRequest('PUT', `${path}/snapshot`, { revision: 2, snapshot });
    await sendRequest('POST', `${path}/track`, packPoints(0, 10));
  });

  async function listChunkRanges(from = 0) {
    const { rawPayload } = await sendRequest(
      'GET',
      `${path}/track?from=${from}`,
    );
    return unpackTrackChunks(rawPayload).map(chunk => [
      chunk.firstSequenceNumber,
      chunk.pointCount,
    ]);
  }

  test('repeated and overlapping uploads store each point once', async () => {
    await sendRequest('POST', `${path}/track`, packPoints(0, 10));
    const responses = await Promise.all(
      [1, 2].map(() => sendRequest('POST', `${path}/track`, packPoints(5, 30))),
    );
    expect(responses.map(response => response.json().pointCount)).toEqual([
      30, 30,
    ]);
    expect(await listChunkRanges()).toEqual([
      [0, 10],
      [10, 20],
    ]);
    expect(
      (await sendRequest('GET', `${path}/track?from=12`)).rawPayload,
    ).toEqual(Buffer.from(packPoints(10, 30)));
    expect(await listChunkRanges(30)).toEqual([]);
  });

  test('a write whose version is taken changes neither the job nor its content', async () => {
    const { records } = backend.repositories;
    const { record, vectors, version } = (
      await sendRequest('GET', path)
    ).json();
    for (const deletedAt of [null, record.createdAt]) {
      const isCommitted = await records.commitWrite(account.id, {
        resource: 'jobs',
        stored: {
          record: { ...record, note: 'Late', deletedAt },
          vectors,
          version,
          snapshotRevision: 3,
          pointCount: 30,
        },
        writeId: 'late',
        uniqueKey: null,
        snapshot: { revision: 3, snapshot },
        chunks: unpackTrackChunks(packPoints(10, 30)),
      });
      expect(isCommitted).toBe(false);
    }
    expect((await sendRequest('GET', path)).json().record).toEqual(record);
    expect((await sendRequest('GET', `${path}/snapshot`)).json().revision).toBe(
      2,
    );
    expect(await listChunkRanges()).toEqual([[0, 10]]);
  });

  test('an upload that leaves a gap or changes a stored point gets 409', async () => {
    expectRefusal(
      await sendRequest('POST', `${path}/track`, packPoints(11, 20)),
      409,
      'track_gap',
    );
    expectRefusal(
      await sendRequest('POST', `${path}/track`, packPoints(1, 20, 0)),
      409,
      'track_conflict',
    );
    expect(await listChunkRanges()).toEqual([[0, 10]]);
  });

  test('only a later revision replaces a snapshot', async () => {
    const replannedSnapshot = {
      ...snapshot,
      route: { ...snapshot.route, segments: [] },
    };
    await sendRequest('PUT', `${path}/snapshot`, {
      revision: 1,
      snapshot: replannedSnapshot,
    });
    expect((await sendRequest('GET', `${path}/snapshot`)).json()).toEqual({
      revision: 2,
      snapshot,
    });
    await sendRequest('PUT', `${path}/snapshot`, {
      revision: 3,
      snapshot: replannedSnapshot,
    });
    expect(
      (await sendRequest('GET', `${path}/snapshot`)).json().snapshot,
    ).toEqual(replannedSnapshot);
  });

  test('a deleted job has no content, and takes none', async () => {
    await sendRequest('DELETE', path);
    await sendRequest('POST', `${path}/track`, packPoints(0, 10));
    expect(await listChunkRanges()).toEqual([]);
    expectRefusal(
      await sendRequest('GET', `${path}/snapshot`),
      404,
      'snapshot_not_found',
    );
  });

  test("another account's token can neither read nor change the content", async () => {
    const { sendRequest: sendAsOther } = await backend.registerAccount();
    for (const request of [
      ['GET', `${path}/snapshot`],
      ['PUT', `${path}/snapshot`, { revision: 3, snapshot }],
      ['GET', `${path}/track`],
      ['POST', `${path}/track`, packPoints(10, 20)],
    ]) {
      expectRefusal(await sendAsOther(...request), 404, 'record_not_found');
      expectRefusal(
        await backend.sendRequest(...request),
        401,
        'invalid_token',
      );
    }
    expect((await sendRequest('GET', path)).json()).toMatchObject({
      snapshotRevision: 2,
      pointCount: 10,
    });
  });

  test('a job with the same id in another account, as after a restore, shares no content', async () => {
    const { sendRequest: sendAsOther } = await backend.registerAccount();
    const { id } = (await sendRequest('GET', path)).json().record;
    const { jobs: job } = await postFarmRecords(sendAsOther);
    await sendAsOther('POST', '/jobs', { record: { ...job, id } });
    expectRefusal(
      await sendAsOther('GET', `${path}/snapshot`),
      404,
      'snapshot_not_found',
    );
    expect((await sendAsOther('GET', `${path}/track`)).body).toBe('');

    await sendAsOther('DELETE', path);
    expect(await listChunkRanges()).toEqual([[0, 10]]);
    expect((await sendRequest('GET', `${path}/snapshot`)).json().revision).toBe(
      2,
    );
  });

  test("a content page holds only the caller's jobs, and needs a known cursor", async () => {
    const body = { jobIds: [path.split('/')[2]] };
    expect((await sendRequest('POST', '/jobs/content', body)).json()).toEqual([
      {
        snapshot: { revision: 2, snapshot },
        track: Buffer.from(packPoints(0, 10)).toString('base64'),
      },
    ]);
    const other = await backend.registerAccount();
    expect(
      (await other.sendRequest('POST', '/jobs/content', body)).json(),
    ).toEqual([{ track: '' }]);
    expectRefusal(
      await sendRequest(
        'POST',
        '/jobs/content?cursor=1.0000000000000000',
        body,
      ),
      410,
      'unknown_cursor',
    );
  });

  test('malformed input gets a 400 that names the cause', async () => {
    const [chunk] = encodeTrackChunks(track);
    const outOfRange = encodeTrackChunks({ ...track, lat: track.lon });
    for (const [cause, body] of [
      ['content-type', { points: [] }],
      ['chunk count', packTrackChunks(Array(33).fill(chunk))],
      ['truncated', packPoints(0, 10).slice(0, -1)],
      ['format', packTrackChunks([{ ...chunk, bytes: Uint8Array.of(4, 2) }])],
      ['pointCount', packTrackChunks([{ ...chunk, pointCount: 31 }])],
      ['firstSequenceNumber', packTrackChunks([chunk, chunk])],
      ['lat must be', packTrackChunks(outOfRange)],
    ]) {
      expectRefusal(
        await sendRequest('POST', `${path}/track`, body),
        400,
        'invalid_request',
        cause,
      );
    }
    expectRefusal(
      await sendRequest('GET', `${path}/track?from=x`),
      400,
      'invalid_request',
      'from',
    );
    expectRefusal(
      await sendRequest('GET', '/jobs/1/snapshot'),
      400,
      'invalid_request',
      'params/id',
    );
    const body = { revision: 3, snapshot: { ...snapshot, route: null } };
    expectRefusal(
      await sendRequest('PUT', `${path}/snapshot`, body),
      400,
      'invalid_request',
      'route',
    );
  });
});
