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
  let sendRequest;
  let sendAsOtherAccount;
  let records;

  beforeAll(async () => {
    sendRequest = (await backend.registerAccount()).sendRequest;
    sendAsOtherAccount = (await backend.registerAccount()).sendRequest;
    records = await postFarmRecords(sendRequest);
  });

  async function postRecord(resource, record) {
    await sendRequest('POST', `/${resource}`, { record });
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
      const created = (
        await sendRequest('POST', `/${resource}`, { record })
      ).json();
      expect((await sendRequest('GET', path)).json().record).toEqual(record);
      await sendRequest('PUT', path, edit);
      await sendRequest('PUT', path, edit);
      await sendRequest('POST', `/${resource}`, { record });
      expect((await sendRequest('GET', path)).json()).toMatchObject({
        version: created.version + 1,
        record: { ...record, ...edit.changes },
      });

      await sendRequest('DELETE', path);
      await sendRequest('DELETE', path);
      await sendRequest('POST', `/${resource}`, {
        record,
        vectors: { id: { b: 1 } },
      });
      const page = (
        await sendRequest('GET', `/${resource}?since=${created.version}`)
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
      expect(
        (await sendAsOtherAccount('GET', `/${resource}`)).body,
      ).not.toContain(record.id);
      for (const [method, body] of [['GET'], ['PUT', edit], ['DELETE']]) {
        expectRefusal(
          await sendAsOtherAccount(method, path, body),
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
      expect((await sendRequest('GET', path)).json().record).toEqual(record);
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
        expectRefusal(
          await sendRequest(...request),
          400,
          'invalid_request',
          cause,
        );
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
      const ownRecord = (await postFarmRecords(sendAsOtherAccount))[resource];
      const changes = { [name]: records[resource][name] };
      const record = { ...ownRecord, ...changes, id: randomUUID() };
      expectRefusal(
        await sendAsOtherAccount('POST', `/${resource}`, { record }),
        422,
        'unknown_reference',
        name,
      );
      const body = { changes, vectors: { [name]: { a: 1 } } };
      expectRefusal(
        await sendAsOtherAccount('PUT', `/${resource}/${ownRecord.id}`, body),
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
      await sendRequest('POST', '/machines', { record }),
      409,
      'duplicate_name',
    );
    const renameBody = {
      changes: { name: record.name },
      vectors: { name: { a: 1 } },
    };
    expectRefusal(
      await sendRequest('PUT', `/machines/${records.machines.id}`, renameBody),
      409,
      'duplicate_name',
    );
    expect(
      (await sendAsOtherAccount('POST', '/machines', { record })).statusCode,
    ).toBe(200);
    await sendRequest('DELETE', holderPath);
    expect(
      (await sendRequest('POST', '/machines', { record })).statusCode,
    ).toBe(200);
  });

  test('of simultaneous requests for one name, exactly one succeeds', async () => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() =>
        sendRequest('POST', '/machines', {
          record: buildMachine({ name: 'Iseki' }),
        }),
      ),
    );
    expect(responses.map(response => response.statusCode).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });

  test('the later of concurrent edits wins, a late duplicate loses, and geometry conflicts', async () => {
    const path = await postRecord('fields', buildField());
    const updateName = (name, vector) =>
      sendRequest('PUT', path, {
        changes: { name },
        vectors: { name: vector },
      });
    await updateName('First', { a: 1 });
    await updateName('Second', { b: 1 });
    expect((await updateName('First', { a: 1 })).json().record.name).toBe(
      'Second',
    );

    const updateBoundary = (eastM, geometry) =>
      sendRequest('PUT', path, {
        changes: { boundary: buildRectangle(eastM, 50) },
        vectors: { geometry },
      });
    await updateBoundary(10, { a: 1 });
    expectRefusal(await updateBoundary(20, { b: 1 }), 409, 'geometry_conflict');
    await updateBoundary(30, { a: 1, b: 2 });
    expect((await sendRequest('GET', path)).json().record.boundary).toEqual(
      buildRectangle(30, 50),
    );
  });

  test('pages return each of simultaneous writes once, within a count and a size', async () => {
    const account = await backend.registerAccount();
    const fields = Array.from({ length: 5 }, () => buildField());
    await Promise.all(
      fields.map(record => account.sendRequest('POST', '/fields', { record })),
    );
    const boundary = Array(20_000).fill(buildRectangle(1, 1)[2]);
    for (const record of [{ ...buildField(), boundary }, buildField()]) {
      await account.sendRequest('POST', '/fields', { record });
    }
    const pages = [];
    for (let page = { nextSince: 0, hasMore: true }; page.hasMore; ) {
      page = (
        await account.sendRequest(
          'GET',
          `/fields?limit=4&since=${page.nextSince}`,
        )
      ).json();
      pages.push(page.changes.map(change => change.version));
    }
    expect(pages).toEqual([[1, 2, 3, 4], [5, 6], [7]]);
  });

  test('a cursor that is not in the write log gets 410', async () => {
    const { cursor } = (await sendRequest('GET', '/fields')).json();
    await postRecord('fields', buildField());
    expect(
      (await sendRequest('GET', `/fields?cursor=${cursor}`)).statusCode,
    ).toBe(200);
    expectRefusal(
      await sendAsOtherAccount('GET', `/fields?cursor=${cursor}`),
      410,
      'unknown_cursor',
    );
    const path = `/fields/${records.fields.id}?cursor=1.0123456789abcdef`;
    expectRefusal(await sendRequest('DELETE', path), 410, 'unknown_cursor');
  });

  test('a body past its limit gets 413 with the limit', async () => {
    const record = buildMachine({ name: 'a'.repeat(2 ** 21) });
    expectRefusal(
      await sendRequest('POST', '/machines', { record }),
      413,
      'body_too_large',
      '2097152',
    );
  });
});
