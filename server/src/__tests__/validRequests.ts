import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@stoopside/contract';
import { createHangWithChat, postHang, testServer } from '@stoopside/dev/testing';

export type ValidRequest = [method: string, path: string, input?: Record<string, unknown>];

/** A person, and a well-formed request of theirs for each route that takes input. */
export async function createValidRequests() {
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
  const times = [later, testServer().clock.fromNow(HOUR_MS)];
  const poll = { inviteOnly: true, inviteeIds: [userId], timeOptions: times, startsAt: times[1] };
  const ownPoll = await postHang(host, community, poll);
  const otherPoll = await postHang(admin, community, { ...poll, inviteeIds: [host.id] });
  const ownFile = await host.upload('rules.txt', Buffer.from('No music after ten'));
  const token = randomUUID();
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
    `/users/${userId}/hangs-together`,
  ];

  const requests: ValidRequest[] = [
    ...lists.map((path): ValidRequest => ['GET', path, page]),
    ['POST', '/auth/code/request', { email: 'new@stoopside.test' }],
    ['POST', '/auth/code/verify', { email: 'new@stoopside.test', code: '123456' }],
    [
      'POST',
      '/auth/social',
      { provider: 'apple', idToken: 'a.b.c', nonce: 'n', authorizationCode: 'c' },
    ],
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
    ['GET', `${ofCommunity}/members`, { moderation: true, search: 'per', ...page }],
    ['GET', `${ofCommunity}/former-members`, { search: 'per', ...page }],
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
    ['GET', ofCommunity],
    ['GET', `/i/${invite.code}/poster`],
    ['GET', `/h/${hang.id}`],
    ['GET', `/unsubscribe/${token}`],
    ['POST', `/unsubscribe/${token}`],
    ['GET', `/users/${userId}/hangs`, { ...here, ...page }],
    ['GET', '/connections', { communityId: community.id, guestsOf: hang.id }],
    ['GET', '/me/files', { search: 'notes', family: 'text', ...page }],
    ['GET', `/chats/${chatId}`],
    ['GET', `/chats/${chatId}/pins`],
    ['PATCH', '/me/email-settings', { chats: true, updates: true }],
    ['POST', '/hangs', { communityId: community.id, ...plan, ...poll, showNearby: false }],
    [
      'POST',
      '/hangs',
      {
        communityId: community.id,
        ...plan,
        weekly: true,
        documentKeys: [ownFile.key],
        hostAgainOf: hang.id,
        clientId: undefined,
      },
    ],
    ['POST', `${ofHang}/announcements`, { text: 'Side door', clientId: undefined }],
    ['POST', `${ofHang}/documents`, { key: ownFile.key }],
    ['DELETE', `${ofHang}/documents/${ownFile.key}`],
    ['PUT', `${ofHang}/weekly`],
    ['DELETE', `${ofHang}/weekly`],
    ['POST', `${ofHang}/confirm`],
    ['PUT', `/hangs/${otherPoll.id}/availability`, { times }],
    ['POST', `/hangs/${ownPoll.id}/time`, { startsAt: later }],
    ['POST', `/hangs/${ownPoll.id}/cancel`, { reason: 'Rain' }],
    ['POST', `/files/${ownFile.key}/copy`],
    ['POST', '/files/available', { keys: [file.key] }],
    ['PUT', `/messages/${message.id}/pin`],
    ['DELETE', `/messages/${message.id}/pin`],
    ['DELETE', `/messages/${message.id}`],
    ['PUT', `/chats/${chatId}/mute`],
    ['DELETE', `/chats/${chatId}/mute`],
    ['PUT', `${ofCommunity}/notifications`, { newHangs: true }],
    ['POST', `${ofCommunity}/invites/share`],
    ['POST', `${ofCommunity}/invites/poster`],
    ['POST', `/crew/${userId}/restore`],
    ['POST', `/crew/suggestions/${userId}/restore`],
    ['POST', '/hangs', { communityId: community.id, ...plan }],
    ['PATCH', ofHang, { ...plan, inviteOnly: false, thisWeekOnly: true }],
    ['POST', `${ofHang}/requests`, { note: 'Hi', ...here }],
    ['POST', `${ofHang}/invitations`, { userIds: [admin.id] }],
    ['POST', `${ofHang}/participants/${askers[0].id}/approve`],
    ['PUT', `${ofHang}/arrival`, { arrival: 'here' }],
    ['POST', '/communities', { ...place, clientId: undefined }],
    ['PATCH', ofCommunity, place],
    ['POST', `${ofCommunity}/join`, { via: 'place', ...here, accuracyM: 5 }],
    ['PATCH', `${ofCommunity}/members/${userId}`, { role: 'member' }],
    ['POST', `${ofCommunity}/invites`, { expiresAt: later, maxUses: 5, clientId: undefined }],
    ['POST', '/invites/preview', { code: invite.code }],
    ['POST', '/invites/redeem', { code: invite.code }],
    ['DELETE', `/invites/${invite.id}`],
    ['PUT', '/updates/read', { upTo: undefined }],
    ['PUT', `/crew/${userId}`],
    ['DELETE', `/crew/suggestions/${userId}`],
    ['POST', '/chats/direct', { userId }],
    ['PUT', `/chats/${chatId}/read`, { seq: 1 }],
    ['PUT', '/presence', { ...here, consent: true }],
    ['POST', '/reports', { ...subject, reason: 'spam', text: 'Again', clientId: undefined }],
    ['POST', `/reports/${report.id}/resolve`, { hideMessage: false }],
    ['PUT', `/blocks/${admin.id}`],
    ['DELETE', `${ofCommunity}/members/${askers[0].id}`],
  ];
  return { user: host, requests };
}
