import { testServer } from '@stoopside/dev/testing';

/** Posts the deletion page's form, as a browser would. */
export async function submitForm(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${testServer().url}/delete-account`, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

export async function deleteOnTheWeb(email: string) {
  await submitForm({ email });
  return submitForm({ email, code: testServer().mailbox.latestCodeFor(email) });
}
