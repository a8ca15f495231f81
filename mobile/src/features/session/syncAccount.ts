import type { Account } from '@stoopside/contract';
import { getCalendars } from 'expo-localization';
import { useConnectivity } from '../../core/connectivity';
import { setAccount, useSignIn } from '../../core/signIn';
import { keys, type Services } from '../../services';

/** Also reports the phone's time zone, in which e-mails give their times. */
async function fetchAccount({ api }: Services): Promise<Account> {
  const { session } = useSignIn.getState();
  const { timeZone } = getCalendars()[0];

  let account = await api.account.get();
  if (timeZone && timeZone !== account.timeZone) account = await api.account.change({ timeZone });

  // This reply may be older than a change that the user has saved meanwhile.
  if (useSignIn.getState().session === session) setAccount(account);
  return account;
}

/** Fetches the account if it is stale, or if the app needs a reply to learn that it is online. */
export function syncAccount(services: Services): Promise<void> {
  return services.queryClient.prefetchQuery({
    queryKey: keys.account,
    queryFn: () => fetchAccount(services),
    staleTime: useConnectivity.getState().serverAnswers ? Infinity : 0,
  });
}
