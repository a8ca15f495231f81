import type { Created } from '@stoopside/contract';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { showToast } from '../../core/toasts';
import { t } from '../../i18n';

interface ClientId {
  /** `values` are what the user entered. They show whether the form changed between tries. */
  submit: <Thing>(
    values: unknown,
    create: (clientId: string) => Promise<Created<Thing>>,
  ) => Promise<Thing>;
  /** Whether the last result came from a try made before the form was changed. */
  wasEarlierTry: () => boolean;
}

/** Gives every try at a form the same `clientId` until one succeeds, so that it creates one thing. */
export function useClientId(): ClientId {
  const pending = useRef<{ clientId: string; triedValues: Set<string> }>(null);
  const wasEarlierTry = useRef(false);

  return {
    async submit(values, create) {
      pending.current ??= { clientId: randomUUID(), triedValues: new Set() };
      const { clientId, triedValues } = pending.current;
      triedValues.add(hashKey([values]));

      const { created, isRepeat } = await create(clientId);
      pending.current = null;
      wasEarlierTry.current = isRepeat && triedValues.size > 1;
      if (wasEarlierTry.current) {
        showToast({ tone: 'warm', message: t('common.earlierTryArrived') });
      }
      return created;
    },
    wasEarlierTry: () => wasEarlierTry.current,
  };
}
