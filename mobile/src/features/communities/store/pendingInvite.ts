/** React Navigation drops a link that comes at a cold start or before sign-in, so we keep it here. */
import { findInviteCode } from '@stoopside/contract';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useStack } from '../../../core/routes';
import { ignoreFailure } from '../../../utils/promises';

const usePendingCode = create<{ code: string | null }>(() => ({ code: null }));

function keepInviteIn(url: string | null): void {
  const code = url && findInviteCode(url);
  if (code) usePendingCode.setState({ code });
}

export function watchInviteLinks(): () => void {
  ignoreFailure(getInitialURL().then(keepInviteIn));
  const links = addEventListener('url', ({ url }) => keepInviteIn(url));
  return () => links.remove();
}

/** Opens a kept invite. Used by a screen that exists only once the user has signed in and set up. */
export function usePendingInvite(): void {
  const stack = useStack();
  const code = usePendingCode((pending) => pending.code);

  useEffect(() => {
    if (!code) return;
    usePendingCode.setState({ code: null });
    stack.navigate('JoinByInvite', { code });
  }, [stack, code]);
}
