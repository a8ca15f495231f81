import { getCalendars } from 'expo-localization';
import { setAccount, useSignIn } from '../../core/signIn';
import type { Services } from '../../services';

/** Fetches the account, and reports the phone's time zone, in which e-mails give their times. */
export async function syncAccount({ api }: Services): Promise<void> {
  const { session } = useSignIn.getState();
  const { timeZone } = getCalendars()[0];

  let account = await api.account.get();
  if (timeZone && timeZone !== account.timeZone) account = await api.account.change({ timeZone });

  // This reply may be older than a change that the user has saved meanwhile.
  if (useSignIn.getState().session === session) setAccount(account);
}
