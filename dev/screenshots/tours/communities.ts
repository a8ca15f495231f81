import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { Visitor, type Stage } from '../visitor';

async function administer(sam: Visitor): Promise<void> {
  await sam.tap('Community settings');
  await sam.picture('communities-settings');
  await sam.tap('Invite links', 'New invite link', '7 days');
  await sam.type('Maximum uses', '2');
  await sam.picture('communities-new-invite');
  await sam.tap('Create link');
  await sam.picture('communities-invites');
  await sam.tap(/^Back$/, 'Reports');
  await sam.picture('communities-reports');
  sam.page.once('dialog', (question) => void question.accept());
  await sam.tap('Hide message');
  await sam.picture('communities-report-acted-on');
  await sam.tap(/^Back$/, 'Edit community');
  await sam.picture('communities-edit');
  await sam.tap(/^Back$/, 'Manage members');
  await sam.picture('communities-manage-members');
  await sam.tap('Left lately');
  await sam.picture('communities-left-lately');
  await sam.tap(/^Members$/, 'Manage Leo');
  await sam.picture('communities-manage-member');
  await sam.tap('Make admin');
}

async function useTheMap(sam: Visitor, inviteUrl: string): Promise<void> {
  await sam.openTab('Map');
  await sam.picture('communities-map');
  await sam.tap('New community');
  await sam.picture('communities-create');
  await sam.scrollTo(/^Open/);
  await sam.picture('communities-create-end');
  await sam.tap(/^Back$/, 'Show as a list');
  await sam.picture('communities-nearest');
  await sam.tap('Atlas Print');
  await sam.picture('communities-sheet-at-place');
  await sam.tap('Join with link only', /^Back$/, 'Parkside Lofts', 'Join at place');
  await sam.picture('communities-sheet-out-of-range');

  await sam.tap('Join with link only');
  await sam.picture('communities-enter-invite');
  await sam.type('Invite link or code', 'ABCDE FGHJK');
  await sam.tap('Continue');
  await sam.picture('communities-invite-invalid');
  await sam.tap('Enter another link');
  await sam.type('Invite link or code', `Come and join us: ${inviteUrl}`);
  await sam.tap('Continue');
  await sam.picture('communities-join-by-invite');
}

async function startCommunity(sam: Visitor): Promise<void> {
  await sam.openTab('Communities');
  await sam.tap('New community');
  await sam.type('Name', 'Harbour Flats');
  await sam.tap('Use my location', 'Create community');
  await sam.picture('communities-just-created');
}

export async function tourCommunities(
  stage: Stage,
  { people, places }: Neighbourhood,
): Promise<void> {
  const message = await people.leo.say(places.maple.chatId, 'Cheap watches! Knock at 1B.');
  await people.maya.report({
    targetUserId: people.leo.id,
    messageId: message.id,
    text: 'Third time this week.',
  });
  await people.maya.call('PUT', '/presence', { lat: 40.68, lng: -73.971, consent: true });
  const invite = await people.theo.createInvite(places.parkside.id);

  const sam = await Visitor.arrive(stage, people.sam);
  await sam.openTab('Communities');
  await sam.picture('communities-list');
  await sam.tap('Maple Court');
  for (const tab of ['Chat', 'Members', 'Hangs']) {
    await sam.tap(new RegExp(`^${tab}$`));
    await sam.picture(`communities-${tab.toLowerCase()}`);
  }
  await administer(sam);
  await useTheMap(sam, invite.url);
  await startCommunity(sam);

  await sam.page.goto(invite.url);
  await sam.picture('communities-invite-page');
  await sam.page.goto(`${invite.url}/poster`);
  await sam.picture('communities-poster');
}
