/** What Hang detail says for each status of a hang, and each part that the viewer has in it. */
export const standing = {
  cancelled: { title: 'This hang was cancelled', message: "It isn't happening after all." },
  expired: { title: 'This hang has ended', message: 'Its guests keep the chat and files.' },
  closedAsHost: {
    title: 'This hang is closed',
    message: "It's off the board, and your guests keep their seats. You can reopen it.",
  },
  closed: { title: 'This hang is closed', message: "{{host}} isn't taking more guests." },
  fullAsHost: {
    title: 'This hang is full',
    message:
      'Put people on the waitlist, or raise the limit. A free seat goes to the first in line.',
  },
  full: {
    title: 'This hang is full',
    message: 'You can still ask, and {{host}} may put you on the waitlist.',
  },
  going: { title: "You're going", message: "We'll tell you if the time or place changes." },
  goingWhileClosed: {
    title: "You're going",
    message: '{{host}} has closed this hang to new guests.',
  },
  requested: { title: 'Waiting for {{host}}', message: "We'll tell you as soon as they answer." },
  requestedWhileFull: {
    title: 'Waiting for {{host}}',
    message: 'The hang is full, but they may put you on the waitlist.',
  },
  waitlisted: {
    title: "You're #{{place}} on the waitlist",
    message: "A free seat goes to the first in line, and we'll tell you when it's yours.",
  },
  invited: { title: '{{host}} invited you', message: 'Accept to take a seat.' },
  invitedWhileFull: {
    title: '{{host}} invited you',
    message: 'The hang is full, so accepting puts you on the waitlist.',
  },
  declined: {
    title: "The host couldn't fit you in this time",
    message: 'There may be another hang for you on the board.',
  },
} as const;
