import { DAY_MS } from '@stoopside/contract';
import { restoreRelease } from '@stoopside/dev/released/index';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

describe('after an upgrade from the first release', () => {
  it('a session lasts for 90 days from the upgrade, however old it is', async () => {
    const { ana } = await restoreRelease();

    server.clock.freeze(new Date(Date.now() + 89 * DAY_MS));

    expect(await ana.get('/me')).toMatchObject({ id: ana.id });
  });

  it('a session that is not used in those 90 days ends', async () => {
    const { ana } = await restoreRelease();

    server.clock.freeze(new Date(Date.now() + 91 * DAY_MS));

    await expect(ana.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it('a stored name is found with the other kind of apostrophe', async () => {
    const { ana } = await restoreRelease();

    const found = await ana.list('/connections', { search: "o'neill" });

    expect(found).toMatchObject([{ displayName: 'Dara O’Neill' }]);
  });
});
