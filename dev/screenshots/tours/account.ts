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

  for (const row of ['Blocked', 'Privacy', 'Delete']) {
    await sam.tap(row);
    await sam.picture(`account-${row.toLowerCase()}`);
    await sam.tap(/^Back$/);
  }
}
