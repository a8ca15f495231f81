import { randomUUID } from 'node:crypto';
import { findAppLink, linkPath } from '@stoopside/contract';
import { createHang } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';

const server = await useTestServer();
const id = randomUUID();

async function readPage(path: string) {
  return (await fetch(server.url + path)).text();
}

function buttonTarget(page: string) {
  return findAppLink(/class="button" href="(stoopside:[^"]*)"/.exec(page)[1]);
}

describe('the page behind a link', () => {
  it.each([
    { screen: 'hang', id },
    { screen: 'chat', id },
    { screen: 'community', id },
    { screen: 'members', id },
    { screen: 'reports', id },
    { screen: 'updates' },
  ])('opens $screen in the app, with no sign-in', async (link) => {
    expect(buttonTarget(await readPage(linkPath(link)))).toEqual(link);
  });

  it('is the same for a real hang as for any other id', async () => {
    const { hang } = await createHang();

    const page = await (await fetch(hang.url)).text();

    expect(page.replace(hang.id, id)).toBe(await readPage(`/h/${id}`));
  });

  it('works with a full stop stuck to the link', async () => {
    expect(buttonTarget(await readPage(`/h/${id}.`))).toEqual({ screen: 'hang', id });
  });

  it('repeats nothing of an address that holds no id', async () => {
    expect(await readPage(`/h/${encodeURIComponent('"><script>')}`)).not.toContain('script');
  });
});
