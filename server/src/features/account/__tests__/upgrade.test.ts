import { DAY_MS } from '@stoopside/contract';
import { released, restoreRelease } from '@stoopside/dev/released/index';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();

function restoreWithAna(column: string, value: string) {
  const { id } = released.people.ana;
  return restoreRelease(`UPDATE public.users SET ${column} = '${value}' WHERE id = '${id}';`);
}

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

  it('a name loses its direction-changing characters', async () => {
    const { ana } = await restoreWithAna('display_name', '\u202eAna');

    expect(await ana.get('/me')).toMatchObject({ displayName: 'Ana' });
  });

  it.each(['\u200b\u200b', 'Deleted user'])('someone named %j has no name yet', async (name) => {
    const { ana } = await restoreWithAna('display_name', name);

    expect(await ana.get('/me')).toMatchObject({ displayName: null });
  });

  it("a bio's blank lines have collapsed", async () => {
    const { ana } = await restoreWithAna('bio', `Top${'\n'.repeat(150)}End`);

    expect(await ana.get('/me')).toMatchObject({ bio: 'Top\n\nEnd' });
  });

  it('a community whose name was invisible has one that shows', async () => {
    const { ana } = await restoreRelease("UPDATE public.communities SET name = '\u200b\u200b';");

    expect(await ana.getCommunity(released.communities.apartment)).toMatchObject({
      name: 'Unnamed community',
    });
  });

  it('a hang whose title was invisible has one that shows', async () => {
    const { ana } = await restoreRelease("UPDATE public.hangs SET title = '\u200b\u200b\u200b';");

    expect(await ana.getHang(released.hangs.open)).toMatchObject({ title: 'Untitled hang' });
  });

  it("a file's name can no longer disguise its type", async () => {
    const { ana } = await restoreRelease("UPDATE public.stored_files SET name = 'a\u202efdp.doc';");

    const [newest] = await ana.list('/me/files');

    expect(newest).toMatchObject({ attachment: { name: 'afdp.doc' } });
  });
});
