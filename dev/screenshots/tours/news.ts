import type { Community } from '@stoopside/contract';
import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { createUser, mailTo, postHang, sendWaitingMail } from '../../testing';
import { Visitor, type Stage } from '../visitor';

export async function tourNews(stage: Stage, { people }: Neighbourhood): Promise<void> {
  const [community] = await people.sam.list<Community>('/communities');
  if (!community) throw new Error('Sam has no community');
  const host = await createUser({ name: 'ليلى' });
  await host.joinCommunity(community.id, { via: 'place', ...community, accuracyM: 10 });
  const hang = await postHang(host, community, { title: 'Tea', inviteeIds: [people.sam.id] });
  await host.tellGuests(hang.id, 'Use the side door, the front one sticks');
  await postHang(host, community, { type: 'walk', title: 'Round the park' });
  await sendWaitingMail();

  const sam = await Visitor.arrive(stage, people.sam);
  await sam.tap('Updates');
  await sam.picture('news-updates');
  await sam.openTab('Profile');
  await sam.tap('Settings');
  await sam.scrollTo('Unread messages');
  await sam.picture('news-email-switches');

  await sam.page.goto(hang.url);
  await sam.picture('news-link-page');
  await sam.page.goto((await mailTo(people.sam)).at(-1)?.unsubscribeUrl ?? '');
  await sam.picture('news-unsubscribe');
  await sam.tap('Unsubscribe');
  await sam.picture('news-unsubscribed');
}
