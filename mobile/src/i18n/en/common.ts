export const common = {
  back: 'Back',
  cancel: 'Cancel',
  checkFields: 'Check the fields marked in red',
  close: 'Close',
  continue: 'Continue',
  crashed: 'Your messages and hangs are safe.',
  decrease: '{{name}}: less',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  edit: 'Edit',
  increase: '{{name}}: more',
  loading: 'Loading',
  nameYou: '{{name}} (you)',
  notLoaded: "Couldn't load this",
  notNow: 'Not now',
  offline: 'Offline',
  open: 'Open',
  openSettings: 'Open settings',
  optional: 'optional',
  quoted: '“{{text}}”',
  retry: 'Retry',
  save: 'Save',
  saveChanges: 'Save changes',
  share: 'Share',
  shareName: 'Share {{name}}',
  showMore: 'Show more',
  tryAgain: 'Try again',
  undo: 'Undo',
  unreachable: "Can't reach Stoopside. Check your connection and try again",
  wentWrong: 'Something went wrong',
  withUnread: '{{name}}, {{count}} unread',
  you: 'You',
} as const;

export const tabs = {
  Activity: 'Activity',
  Communities: 'Communities',
  Map: 'Map',
  Chats: 'Chats',
  Crew: 'Crew',
  Profile: 'Profile',
} as const;

export const time = {
  justNow: 'Just now',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
} as const;

export const units = {
  bytes_one: '{{count}} byte',
  bytes_other: '{{count}} bytes',
  kilobytes: '{{amount}} KB',
  megabytes: '{{amount}} MB',
  meters: '{{amount}} m',
  kilometers: '{{amount}} km',
} as const;

export const location = {
  allow: 'Use my location',
  off: 'Location is off',
  forNearby: 'See open hangs within 5 km. Your position is rounded, and never stored.',
  forMap: 'Location finds the communities near you, and is needed to show you on the map.',
  forPlaceJoin: 'Joining at the place needs your location.',
  forSpot: 'Location lets you put the community where you are now.',
} as const;
