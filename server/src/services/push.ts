import type { PushPayload, UpdatePush } from '@stoopside/contract';
import { DeviceToken, User } from '../db/models';
import type { Live } from './live';
import type { Mailer } from './mailer';
import type { RateLimits } from './rateLimits';

export interface PushSender {
  register: (token: string, platform: string, userId: string) => Promise<void>;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}

export interface PushChannels {
  live: Live;
  mailer: Mailer;
  limits: RateLimits;
}

/** With no push vendor, this delivers over the live socket, and mails hang updates otherwise. */
export function createLivePushSender({ live, mailer, limits }: PushChannels): PushSender {
  async function mailUpdate(userId: string, update: UpdatePush): Promise<void> {
    const user = await User.findByPk(userId);
    if (!user?.email) return;

    const isDue =
      update.kind === 'changed' ||
      (await limits.allows('updateEmails', `${userId}:${update.hangId}:${update.kind}`));
    if (!isDue) return;

    await mailer.send({
      to: user.email,
      subject: `${update.title}: ${update.body}`.replace(/\s+/g, ' '),
      text: [
        update.body,
        `${update.title}\n${update.when}`,
        'Open Stoopside for the latest. You can turn these e-mails off in Settings.',
      ].join('\n\n'),
    });
  }

  return {
    async register(token, platform, userId) {
      await DeviceToken.upsert({ token, platform, userId });
    },
    async send(userId, payload) {
      if (await live.isConnected(userId)) {
        live.emit([userId], 'notification', payload);
      } else if (payload.kind !== 'message') {
        await mailUpdate(userId, payload);
      }
    },
  };
}
