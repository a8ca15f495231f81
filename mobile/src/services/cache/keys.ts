import type { Area, HangPeriod, HangType, Position } from '@stoopside/contract';
import type { QueryKey } from '@tanstack/react-query';

/** Every query's key. A shorter key stands for all those that begin with it. */
export const keys = {
  hangLists: ['hangs'],
  boards: ['hangs', 'board'],
  board: (type?: HangType): QueryKey => ['hangs', 'board', type ?? 'all'],
  nearbyBoards: ['hangs', 'nearby'],
  nearbyBoard: (type?: HangType): QueryKey => ['hangs', 'nearby', type ?? 'all'],
  allMyHangs: ['hangs', 'mine'],
  myHangs: (when: HangPeriod): QueryKey => ['hangs', 'mine', when],
  allCommunityHangs: ['hangs', 'community'],
  communityHangs: (id: string, when: HangPeriod): QueryKey => ['hangs', 'community', id, when],
  hangsTogether: (userId: string): QueryKey => ['hangs', 'together', userId],
  hangsHostedBy: (userId: string): QueryKey => ['hangs', 'hostedBy', userId],
  hangDetails: ['hang'],
  hang: (id: string): QueryKey => ['hang', id],
  updates: ['updates'],
  emailSettings: ['emailSettings'],

  chats: ['chats'],
  chat: (id: string): QueryKey => ['chat', id],
  histories: ['history'],
  history: (chatId: string): QueryKey => ['history', chatId],
  chatFiles: (chatId: string): QueryKey => ['chatFiles', chatId],
  allMyFiles: ['myFiles'],
  myFiles: (filter: object): QueryKey => ['myFiles', filter],
  savedFiles: ['savedFiles'],
  pins: (chatId: string): QueryKey => ['pins', chatId],

  myCommunities: ['myCommunities'],
  community: (id: string): QueryKey => ['community', id],
  members: (id: string, filter: object = {}): QueryKey => ['community', id, 'members', filter],
  invites: (id: string): QueryKey => ['community', id, 'invites'],
  reports: (id: string): QueryKey => ['community', id, 'reports'],
  invitePreview: (code: string): QueryKey => ['invitePreview', code],
  communitiesInArea: (area: Area | null): QueryKey => ['communitiesInArea', area],
  communitiesAround: (spot: Position | null): QueryKey => ['communitiesAround', spot],
  nearestCommunities: ['nearestCommunities'],
  myPresence: ['myPresence'],
  peopleOnMap: ['peopleOnMap'],

  people: ['people'],
  crew: ['people', 'crew'],
  suggestions: (hangId?: string): QueryKey => ['people', 'suggestions', hangId ?? 'all'],
  profile: (userId: string): QueryKey => ['people', 'profile', userId],
  connections: (filter: object): QueryKey => ['people', 'connections', filter],

  account: ['account'],
  appRelease: ['appRelease'],
  blocked: ['blocked'],
  reportAudience: (subject: object): QueryKey => ['reportAudience', subject],
};
