import type { TestUser } from '../../testing';
import { openAppBehindProxy, type ServerProxy } from './network';
import type { Phone } from './phone';

export async function openAppOnLine(user: TestUser): Promise<{ phone: Phone; line: ServerProxy }> {
  const { phone, proxy } = await openAppBehindProxy(user);
  return { phone, line: proxy };
}
