export const updates = {
  title: 'Updates',
  new: 'New',
  empty: 'No updates yet',
  emptyHint: 'New hangs, requests, answers and changes of plan show up here.',
} as const;

export const email = {
  title: 'E-mail me about',
  updates: 'Updates',
  updatesHint: 'Requests, answers and changes of plan, while the app is closed',
  chats: 'Unread messages',
  chatsHint: 'In direct and hang chats, after two minutes',
  newHangs: 'Tell me about new hangs in',
} as const;
