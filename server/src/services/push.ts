import type { PushPayload } from '@stoopside/contract';
import { DeviceToken } from '../db/models';
import type { Live } from './live';

export interface PushSender {
  register: (token: string, platform: string, userId: string) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}

/** With no push vendor, this reaches only the phones that have the app open. */
export function createLivePushSender(live: Live): PushSender {
  return {
    async register(token, platform, userId) {
      await DeviceToken.upsert({ token, platform, userId });
    },
    async send(userId, payload) {
      if (await live.isConnected(userId)) live.notify(userId, payload);
    },
  };
}
