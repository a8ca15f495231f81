export const updates = {
  title: 'Updates',
  new: 'New',
  empty: 'No updates yet',
  emptyHint: 'Requests, answers and changes to your hangs show up here.',
} as const;
