import type { PushPayload } from '@stoopside/contract';
import type { Live } from '../../server/src/services/live';
import { createLivePushSender, type PushSender } from '../../server/src/services/push';

/** Records every push, then passes it on so that sockets get what they would. */
export class PushRecorder {
  readonly sent: { userId: string; payload: PushPayload }[] = [];

  readonly createSender = (live: Live): PushSender => {
    const real = createLivePushSender(live);
    return {
      register: real.register,
      send: (userId, payload) => {
        this.sent.push({ userId, payload });
        return real.send(userId, payload);
      },
    };
  };

  to(userId: string): PushPayload[] {
    return this.sent.filter((push) => push.userId === userId).map((push) => push.payload);
  }
}
