import type { PushPayload } from '@stoopside/contract';
import { DeviceToken } from '../db/models';
import type { Live } from './live';

export interface PushSender {
  register: (token: string, platform: string, userId: string) => Promise<void>;
  /** Resolves to whether there was a phone to send it to. */
  send: (userId: string, payload: PushPayload) => Promise<boolean>;
}

/** With no push vendor, this reaches only the phones that have the app open. */
export function createLivePushSender(live: Live): PushSender {
  return {
    async register(token, platform, userId) {
      await DeviceToken.upsert({ token, platform, userId });
    },
    async send(userId, payload) {
      const isConnected = await live.isConnected(userId);
      if (isConnected) live.notify(userId, payload);
      return isConnected;
    },
  };
}
