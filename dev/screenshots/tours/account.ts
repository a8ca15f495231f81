import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { Visitor, type Stage } from '../visitor';

export async function tourAccount(stage: Stage, { people }: Neighbourhood): Promise<void> {
  await people.sam.block(people.kai.id);

  const sam = await Visitor.arrive(stage, people.sam);
  await sam.openTab('Profile');
  await sam.picture('account-profile');
  await sam.tap('Edit profile');
  await sam.picture('account-edit-profile');
  await sam.tap(/^Back$/, 'Settings');
  await sam.picture('account-settings');
  await sam.tap('Blocked users');
  await sam.picture('account-blocked');
  await sam.tap(/^Back$/, 'Your data');
  await sam.picture('account-your-data');
  await sam.tap(/^Back$/);
  await sam.scrollTo('Delete account');
  await sam.picture('account-settings-end');
  await sam.tap('Delete account');
  await sam.picture('account-delete');

  await sam.page.goto(`${people.sam.url}/delete-account`);
  await sam.picture('account-delete-on-the-web');
  await sam.type('E-mail', people.sam.email);
  await sam.tap('Send me a code');
  await sam.type('6-digit code', 'wrong');
  await sam.tap('Delete my account');
  await sam.picture('account-delete-on-the-web-code');
}
