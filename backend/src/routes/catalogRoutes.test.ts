import { createDemoSupportItems } from '../../../dev/server/demo/demoSupportItems';
import { buildDealers } from '../../../dev/testing/dealers';
import { describeBackends } from '../../../dev/testing/describeBackends';

describeBackends('catalog routes', backend => {
  test('pages hold the latest load of their own catalog, in its order', async () => {
    const { catalogs } = backend.repositories;
    const { sendRequest } = await backend.registerAccount();
    const readPage = async url => (await sendRequest('GET', url)).json();
    expect(await readPage('/dealers')).toEqual({ entries: [], hasMore: false });

    const items = createDemoSupportItems('https://example.com');
    const dealers = buildDealers(4).reverse();
    await catalogs.replaceEntries('support-items', items);
    await Promise.all(
      [9, 7].map(count =>
        catalogs.replaceEntries('dealers', buildDealers(count)),
      ),
    );
    await catalogs.replaceEntries('dealers', dealers);

    expect(await readPage('/dealers?limit=2')).toEqual({
      entries: dealers.slice(0, 2),
      hasMore: true,
    });
    expect(await readPage('/dealers?limit=2&offset=2')).toEqual({
      entries: dealers.slice(2),
      hasMore: false,
    });
    expect((await readPage('/support-items')).entries).toEqual(items);
  });
});
