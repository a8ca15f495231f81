import type { Account, SignedIn } from '@stoopside/contract';
import { create } from 'zustand';

interface SignInState {
  /** Undefined until the stored sign-in has been read; null when signed out. */
  session: SignedIn | null | undefined;
  /** The name that Apple or Google gave, which Profile setup offers. */
  suggestedName: string | null;
}

export const useSignIn = create<SignInState>(() => ({ session: undefined, suggestedName: null }));

export function beginSession(session: SignedIn, suggestedName: string | null = null): void {
  useSignIn.setState({ session, suggestedName });
}

export function endSession(): void {
  useSignIn.setState({ session: null, suggestedName: null });
}

export function setAccount(user: Account): void {
  useSignIn.setState(({ session }) => ({ session: session && { ...session, user } }));
}

export function currentToken(): string | undefined {
  return useSignIn.getState().session?.token;
}

/** Needs no subscription: every screen is replaced when another person signs in. */
export function isMe(userId: string): boolean {
  return useSignIn.getState().session?.user.id === userId;
}

export function useAccount(): Account | undefined {
  return useSignIn((state) => state.session?.user);
}

export type SignInStatus = 'restoring' | 'signedOut' | 'needsProfile' | 'ready';

export function useSignInStatus(): SignInStatus {
  return useSignIn(({ session }) => {
    if (session === undefined) return 'restoring';
    if (session === null) return 'signedOut';
    return session.user.displayName === null ? 'needsProfile' : 'ready';
  });
}
