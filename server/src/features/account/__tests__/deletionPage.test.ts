import { createHang, createUser } from '@stoopside/dev/testing';
import { useTestServer } from '@stoopside/dev/testing/vitest';
import { describe, expect, it } from 'vitest';
import { requestCode } from '../../auth/__tests__/signIn';
import { deleteOnTheWeb, submitForm } from './deletionPage';

const server = await useTestServer();

describe('the page that deletes an account', () => {
  it('asks for an e-mail address, with no sign-in', async () => {
    const page = await fetch(`${server.url}/delete-account`);

    expect(await page.text()).toContain('name="email"');
  });

  it('signs the account out for good, given the e-mailed code', async () => {
    const user = await createUser();

    const { html } = await deleteOnTheWeb(user.email);

    expect(html).toContain('Your account is deleted');
    await expect(user.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  it("cancels the account's upcoming hangs, as the app does", async () => {
    const { hang, host, guests } = await createHang({ guests: 1 });

    await deleteOnTheWeb(host.email);

    expect(await guests[0].getHang(hang.id)).toMatchObject({ status: 'cancelled' });
  });

  it.each([
    ['an empty code', async () => ''],
    ["someone else's code", async () => requestCode((await createUser()).email)],
  ])('keeps the account, given %s', async (_kind, getCode) => {
    const user = await createUser();
    await submitForm({ email: user.email });

    const page = await submitForm({ email: user.email, code: await getCode() });

    expect(page).toEqual({ status: 400, html: expect.stringContaining('Wrong or expired code') });
    expect(await user.get('/me')).toMatchObject({ id: user.id });
  });

  it('does not reveal, before the code, whether an address has an account', async () => {
    const email = 'maybe@stoopside.test';
    const withoutAccount = await submitForm({ email });
    await createUser({ email });

    expect(await submitForm({ email })).toEqual(withoutAccount);
  });

  it('says so, after the code, when the address has no account', async () => {
    expect((await deleteOnTheWeb('nobody@stoopside.test')).html).toContain('No account to delete');
  });

  it('shows a mistyped address again, as text', async () => {
    const { html } = await submitForm({ email: '"><b>me' });

    expect(html).toContain('value="&quot;&gt;&lt;b&gt;me"');
  });

  it('says so when the code could not be mailed', async () => {
    server.mailbox.isDown = true;

    const page = await submitForm({ email: 'anyone@stoopside.test' });

    expect(page).toEqual({ status: 503, html: expect.stringContaining('could not send') });
  });
});
