import { randomUUID } from 'node:crypto';
import { RESOURCES } from '@furrowline/contracts';
import {
  describeBackends,
  expectRefusal,
} from '../../../../dev/testing/describeBackends';
import {
  buildField,
  buildMachine,
  buildRectangle,
} from '../../../../dev/testing/records';
import { postFarmRecords } from '../../../../dev/testing/recordRequests';

describeBackends('record routes', backend => {
  let send;
  let sendAsOther;
  let records;

  beforeAll(async () => {
    send = (await backend.registerAccount()).sendRequest;
    sendAsOther = (await backend.registerAccount()).sendRequest;
    records = await postFarmRecords(send);
  });

  async function postRecord(resource, record) {
    await send('POST', `/${resource}`, { record });
    return `/${resource}/${record.id}`;
  }

  describe.each(RESOURCES)('/%s', resource => {
    const attribute = resource === 'jobs' ? 'note' : 'name';
    const edit = {
      changes: { [attribute]: 'Edited\u0000' },
      vectors: { [attribute]: { a: 1 } },
    };

    test('creates, updates and deletes, and a repeated request changes nothing', async () => {
      const record = {
        ...records[resource],
        id: randomUUID(),
        [attribute]: 'New',
      };
      const path = `/${resource}/${record.id}`;
      const created = (await send('POST', `/${resource}`, { record })).json();
      expect((await send('GET', path)).json().record).toEqual(record);
      await send('PUT', path, edit);
      await send('PUT', path, edit);
      await send('POST', `/${resource}`, { record });
      expect((await send('GET', path)).json()).toMatchObject({
        version: created.version + 1,
        record: { ...record, ...edit.changes },
      });

      await send('DELETE', path);
      await send('DELETE', path);
      await send('POST', `/${resource}`, { record, vectors: { id: { b: 1 } } });
      const page = (
        await send('GET', `/${resource}?since=${created.version}`)
      ).json();
      expect(page.changes).toMatchObject([
        {
          version: created.version + 2,
          record: { id: record.id, deletedAt: expect.any(String) },
        },
      ]);
    });

    test("another account's token can neither read nor change a record", async () => {
      const record = records[resource];
      const path = `/${resource}/${record.id}`;
      expect((await sendAsOther('GET', `/${resource}`)).body).not.toContain(
        record.id,
      );
      for (const [method, body] of [['GET'], ['PUT', edit], ['DELETE']]) {
        expectRefusal(
          await sendAsOther(method, path, body),
          404,
          'record_not_found',
        );
        expectRefusal(
          await backend.sendRequest(method, path, body),
          401,
          'invalid_token',
        );
      }
      for (const method of ['GET', 'POST']) {
        expectRefusal(
          await backend.sendRequest(method, `/${resource}`),
          401,
          'invalid_token',
        );
      }
      const { sendRequest: sendAsThird } = await backend.registerAccount();
      await sendAsThird('POST', `/${resource}`, {
        record: { ...record, ...edit.changes },
        vectors: edit.vectors,
      });
      expect((await send('GET', path)).json().record).toEqual(record);
    });

    test('malformed input gets a 400 that names the cause', async () => {
      const record = records[resource];
      const path = `/${resource}/${record.id}`;
      for (const [cause, ...request] of [
        ['since', 'GET', `/${resource}?since=-1`],
        ['since', 'GET', `/${resource}?since=99999999999`],
        ['limit', 'GET', `/${resource}?limit=501`],
        ['cursor', 'GET', `/${resource}?cursor=1`],
        ['params/id', 'GET', `/${resource}/1`],
        ['params/id', 'DELETE', `/${resource}/1`],
        ['record', 'POST', `/${resource}`, {}],
        [
          attribute,
          'POST',
          `/${resource}`,
          { record: { ...record, [attribute]: 5 } },
        ],
        [
          'colour',
          'POST',
          `/${resource}`,
          { record: { ...record, colour: 'red' } },
        ],
        [attribute, 'PUT', path, { ...edit, changes: { [attribute]: null } }],
        ['changes.id', 'PUT', path, { ...edit, changes: { id: randomUUID() } }],
        ['vectors', 'PUT', path, { changes: edit.changes }],
      ]) {
        expectRefusal(await send(...request), 400, 'invalid_request', cause);
      }
    });
  });

  test.each([
    ['paths', 'fieldId'],
    ['jobs', 'machineId'],
    ['jobs', 'fieldId'],
    ['jobs', 'pathId'],
  ])(
    "%s cannot refer to another account's record by %s",
    async (resource, name) => {
      const ownRecord = (await postFarmRecords(sendAsOther))[resource];
      const changes = { [name]: records[resource][name] };
      const record = { ...ownRecord, ...changes, id: randomUUID() };
      expectRefusal(
        await sendAsOther('POST', `/${resource}`, { record }),
        422,
        'unknown_reference',
        name,
      );
      const body = { changes, vectors: { [name]: { a: 1 } } };
      expectRefusal(
        await sendAsOther('PUT', `/${resource}/${ownRecord.id}`, body),
        422,
        'unknown_reference',
        name,
      );
    },
  );

  test('a duplicate machine name gets 409, until its holder is deleted', async () => {
    const holderPath = await postRecord(
      'machines',
      buildMachine({ name: 'Kubota ｶﾞ' }),
    );
    const record = buildMachine({ name: ' ＫＵＢＯＴＡ ガ ' });
    expectRefusal(
      await send('POST', '/machines', { record }),
      409,
      'duplicate_name',
    );
    const rename = {
      changes: { name: record.name },
      vectors: { name: { a: 1 } },
    };
    expectRefusal(
      await send('PUT', `/machines/${records.machines.id}`, rename),
      409,
      'duplicate_name',
    );
    expect(
      (await sendAsOther('POST', '/machines', { record })).statusCode,
    ).toBe(200);
    await send('DELETE', holderPath);
    expect((await send('POST', '/machines', { record })).statusCode).toBe(200);
  });

  test('of simultaneous requests for one name, exactly one succeeds', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() =>
        send('POST', '/machines', { record: buildMachine({ name: 'Iseki' }) }),
      ),
    );
    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });

  test('the later of concurrent edits wins, a late duplicate loses, and geometry conflicts', async () => {
    const path = await postRecord('fields', buildField());
    const rename = (name, vector) =>
      send('PUT', path, { changes: { name }, vectors: { name: vector } });
    await rename('First', { a: 1 });
    await rename('Second', { b: 1 });
    expect((await rename('First', { a: 1 })).json().record.name).toBe('Second');

    const reshape = (eastM, geometry) =>
      send('PUT', path, {
        changes: { boundary: buildRectangle(eastM, 50) },
        vectors: { geometry },
      });
    await reshape(10, { a: 1 });
    expectRefusal(await reshape(20, { b: 1 }), 409, 'geometry_conflict');
    await reshape(30, { a: 1, b: 2 });
    expect((await send('GET', path)).json().record.boundary).toEqual(
      buildRectangle(30, 50),
    );
  });

  test('pages return each of simultaneous writes once, within a count and a size', async () => {
    const { sendRequest } = await backend.registerAccount();
    const fields = Array.from({ length: 5 }, () => buildField());
    await Promise.all(
      fields.map(record => sendRequest('POST', '/fields', { record })),
    );
    const boundary = Array(20_000).fill(buildRectangle(1, 1)[2]);
    for (const record of [{ ...buildField(), boundary }, buildField()]) {
      await sendRequest('POST', '/fields', { record });
    }
    const pages = [];
    for (let page = { nextSince: 0, hasMore: true }; page.hasMore; ) {
      page = (
        await sendRequest('GET', `/fields?limit=4&since=${page.nextSince}`)
      ).json();
      pages.push(page.changes.map(change => change.version));
    }
    expect(pages).toEqual([[1, 2, 3, 4], [5, 6], [7]]);
  });

  test('a cursor that is not in the write log gets 410', async () => {
    const { cursor } = (await send('GET', '/fields')).json();
    await postRecord('fields', buildField());
    expect((await send('GET', `/fields?cursor=${cursor}`)).statusCode).toBe(
      200,
    );
    expectRefusal(
      await sendAsOther('GET', `/fields?cursor=${cursor}`),
      410,
      'unknown_cursor',
    );
    const path = `/fields/${records.fields.id}?cursor=1.0123456789abcdef`;
    expectRefusal(await send('DELETE', path), 410, 'unknown_cursor');
  });

  test('a body past its limit gets 413 with the limit', async () => {
    const record = buildMachine({ name: 'a'.repeat(2 ** 21) });
    expectRefusal(
      await send('POST', '/machines', { record }),
      413,
      'body_too_large',
      '2097152',
    );
  });
});
