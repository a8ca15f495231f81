import { openApp, openTab, tap } from '@stoopside/dev/app';

export async function openCommunity(user) {
  const phone = await openApp(user);
  await openTab('Communities');
  await tap(/^Maple Court/);
  return phone;
}

export async function openSettings(admin, section: string) {
  const phone = await openCommunity(admin);
  await tap(/^Community settings/);
  await tap(section);
  return phone;
}
