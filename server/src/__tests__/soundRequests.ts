import { HOUR_MS } from '@stoopside/contract';
import { createHangWithChat, testServer } from '@stoopside/dev/testing';

export type SoundRequest = [method: string, path: string, input?: Record<string, unknown>];

/** A person, and a well-formed request of theirs for each route that takes input. */
export async function createSoundRequests() {
  const { community, admin, host, guests, askers, hang, chatId } = await createHangWithChat({
    askers: 1,
  });
  await admin.setRole(community.id, host.id, 'admin');
  const userId = guests[0].id;
  const file = await guests[0].upload('notes.txt', Buffer.from('Bins on Monday'));
  const message = await guests[0].say(chatId, file);
  const invite = await host.createInvite(community.id);
  const subject = {
    targetUserId: userId,
    messageId: message.id,
    communityId: community.id,
    hangId: hang.id,
  };
  const report = await guests[1].report(subject);

  const here = { lat: community.lat, lng: community.lng };
  const page = { limit: 1, cursor: undefined };
  const later = testServer().clock.fromNow(HOUR_MS / 2);
  const plan = {
    type: 'walk',
    title: 'A walk',
    note: 'Slow',
    startsAt: later,
    placeText: 'Lobby',
    cap: 9,
    showNearby: true,
  };
  const place = { name: 'Elm House', placeType: 'gym', ...here, radiusM: 100, joinPolicy: 'open' };
  const ofCommunity = `/communities/${community.id}`;
  const ofHang = `/hangs/${hang.id}`;
  const lists = [
    '/communities',
    '/updates',
    '/chats',
    '/blocks',
    '/presence',
    `${ofCommunity}/invites`,
    `${ofCommunity}/reports`,
  ];

  const requests: SoundRequest[] = [
    ...lists.map((path): SoundRequest => ['GET', path, page]),
    ['POST', '/auth/code/request', { email: 'new@stoopside.test' }],
    ['POST', '/auth/code/verify', { email: 'new@stoopside.test', code: '123456' }],
    ['POST', '/auth/social', { provider: 'apple', idToken: 'a.b.c', nonce: 'n' }],
    [
      'PATCH',
      '/me',
      { displayName: 'Maya', bio: 'Hi', notificationsEnabled: true, timeZone: 'UTC' },
    ],
    ['PUT', '/me/device-token', { token: 'device', platform: 'ios' }],
    ['GET', `/users/${userId}`],
    ['GET', `/files/${file.key}`],
    ['GET', `/photos/${file.key}`],
    ['GET', `/i/${invite.code}`],
    ['GET', '/communities/map', { north: 90, south: -90, east: 180, west: -180, ...page }],
    ['GET', '/communities/nearby', { ...here, ...page }],
    ['GET', `${ofCommunity}/members`, { moderation: true, ...page }],
    ['GET', `${ofCommunity}/hangs`, { when: 'past', ...page }],
    ['GET', '/me/hangs', { when: 'upcoming', ...page }],
    ['GET', '/board/mine', { type: 'coffee', ...page }],
    ['GET', '/board/nearby', { ...here, ...page }],
    ['GET', '/crew', { ...here, ...page }],
    ['GET', '/crew/suggestions', { hangId: hang.id, ...page }],
    ['GET', '/connections', { hangId: hang.id, search: 'per', ...page }],
    ['GET', `/chats/${chatId}/messages`, { since: 0, ...page }],
    ['GET', `/chats/${chatId}/files`, { before: 9, ...page }],
    ['GET', '/reports/audience', subject],
    ['GET', ofHang, here],
    ['POST', '/hangs', { communityId: community.id, ...plan }],
    ['PATCH', ofHang, plan],
    ['POST', `${ofHang}/requests`, { note: 'Hi', ...here }],
    ['POST', `${ofHang}/invitations`, { userIds: [admin.id] }],
    ['POST', `${ofHang}/participants/${askers[0].id}/approve`],
    ['PUT', `${ofHang}/arrival`, { arrival: 'here' }],
    ['POST', '/communities', place],
    ['PATCH', ofCommunity, place],
    ['POST', `${ofCommunity}/join`, { via: 'place', ...here, accuracyM: 5 }],
    ['PATCH', `${ofCommunity}/members/${userId}`, { role: 'member' }],
    ['POST', `${ofCommunity}/invites`, { expiresAt: later, maxUses: 5 }],
    ['POST', '/invites/preview', { code: invite.code }],
    ['POST', '/invites/redeem', { code: invite.code }],
    ['DELETE', `/invites/${invite.id}`],
    ['PUT', '/updates/read', { upTo: undefined }],
    ['PUT', `/crew/${userId}`],
    ['DELETE', `/crew/suggestions/${userId}`],
    ['POST', '/chats/direct', { userId }],
    ['PUT', `/chats/${chatId}/read`, { seq: 1 }],
    ['PUT', '/presence', { ...here, consent: true }],
    ['POST', '/reports', { ...subject, reason: 'spam', text: 'Again' }],
    ['POST', `/reports/${report.id}/resolve`, { hideMessage: false }],
    ['PUT', `/blocks/${admin.id}`],
    ['DELETE', `${ofCommunity}/members/${askers[0].id}`],
  ];
  return { user: host, requests };
}
