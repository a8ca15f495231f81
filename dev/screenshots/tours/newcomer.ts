import { testServer } from '../../testing';
import { Visitor, type Stage } from '../visitor';

const EMAIL = 'robin@stoopside.test';

export async function tourNewcomer(stage: Stage): Promise<void> {
  const robin = await Visitor.arrive(stage, null, { hasLocation: false });
  await robin.picture('newcomer-sign-in');
  await robin.type('E-mail', EMAIL);
  await robin.page.route('**/auth/**', (route) => route.abort(), { times: 1 });
  await robin.tap('Send me a code');
  await robin.picture('newcomer-sign-in-unreachable');

  await robin.tap('Retry');
  await robin.type('6-digit code', '000000');
  await robin.picture('newcomer-wrong-code');
  await robin.type('6-digit code', testServer().mailbox.latestCodeFor(EMAIL));
  await robin.picture('newcomer-profile-setup');
  await robin.type('Name', 'Robin');
  await robin.tap('Continue');

  for (const tab of ['Communities', 'Map', 'Chats', 'Crew', 'Activity']) {
    await robin.openTab(tab);
    await robin.picture(`newcomer-${tab.toLowerCase()}`);
  }
  await robin.tap('Updates');
  await robin.picture('newcomer-updates');
  await robin.tap(/^Back$/, 'My hangs');
  await robin.picture('newcomer-my-hangs');

  await robin.page.route('**/me/hangs*', () => undefined);
  await robin.tap('Past');
  await robin.picture('newcomer-loading');
  await robin.openTab('Activity');
  await robin.page.context().setOffline(true);
  await robin.tap('Walk');
  await robin.control('Retry').waitFor();
  await robin.picture('newcomer-not-loaded');
}
