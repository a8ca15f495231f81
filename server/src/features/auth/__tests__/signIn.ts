import { emailSchema, type SignedIn } from '@stoopside/contract';
import { HttpClient, testServer, TestUser } from '@stoopside/dev/testing';

export async function requestCode(email: string): Promise<string> {
  const { url, mailbox } = testServer();
  await new HttpClient(url).call('POST', '/auth/code/request', { email });
  return mailbox.latestCodeFor(emailSchema.parse(email));
}

export function verifyCode(email: string, code: string): Promise<SignedIn> {
  return new HttpClient(testServer().url).call('POST', '/auth/code/verify', { email, code });
}

export async function signIn(email: string): Promise<TestUser> {
  const { token, user } = await verifyCode(email, await requestCode(email));
  return new TestUser(testServer().url, token, user.id, user.displayName ?? '', email);
}
