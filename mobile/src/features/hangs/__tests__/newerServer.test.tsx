import AsyncStorage from '@react-native-async-storage/async-storage';
import { createHang, handset, openApp, screen, shown, tap } from '@stoopside/dev/app';
import { stored } from '@stoopside/dev/app/storage';
import { COFFEE, row } from './hangSteps';

const CACHE_KEY = 'stoopside.cache';

/** Our server sends no unknown value, so one is written into the replies that the phone stored. */
async function openOfflineWith(known, unknown) {
  const { host } = await createHang();
  const phone = await openApp(host);
  await shown(COFFEE);
  await stored('["hangs","board","all"]');
  const cache = await AsyncStorage.getItem(CACHE_KEY);
  handset.hasNetwork = false;
  await AsyncStorage.setItem(CACHE_KEY, cache.replaceAll(known, unknown));
  phone.restart();
  await shown(COFFEE);
}

it.each([
  ['type', '"type":"coffee"', '"type":"picnic"'],
  ['status', '"status":"open"', '"status":"postponed"'],
  ['state', '"myState":"joined"', '"myState":"cohost"'],
  ['arrival', '"arrival":null', '"arrival":"parking"'],
])('shows a hang whose %s the app does not know', async (_field, known, unknown) => {
  await openOfflineWith(known, unknown);
  expect(row(COFFEE)).toHaveTextContent(/1 joinedHosting$/);

  await tap(COFFEE);

  expect(await shown(/^Hosted by you/)).toBeOnTheScreen();
  expect(screen.queryByText(/picnic|postponed|cohost|parking/)).toBeNull();
});
