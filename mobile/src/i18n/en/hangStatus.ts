/** What Hang detail says for each status of a hang, and each part that the viewer has in it. */
export const hangStatus = {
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
  going: { title: "You're going", message: "We'll tell you if the plan changes." },
  confirmed: { title: "You're going", message: "{{host}} can see that you're still coming." },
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
  invitedToFindTime: {
    title: '{{host}} invited you',
    message: 'Tick every time that works. If one of yours is picked, you get a seat.',
  },
  saidNo: {
    title: "You said you can't make it",
    message: 'If your plans change, you can still come.',
  },
  declined: {
    title: "The host couldn't fit you in this time",
    message: 'There may be another hang for you on the board.',
  },
} as const;

export const pastHang = {
  cancelled: 'This hang was cancelled',
  skipped: 'This week is skipped',
  notHappening: "It isn't happening after all.",
  stillRepeats: 'The hang still repeats.',
  startedAt: 'Started at {{time}}',
  ended: 'This hang has ended',
  noSeat: "You didn't get a seat this time.",
  chatStays: 'Its guests keep the chat and files.',
} as const;

export const postedHang = {
  told: 'Posted, and {{community}} was told',
  shareHint: 'You can also send its link in any other app.',
  notTold: "Posted, but {{community}} wasn't told",
  notToldHint: "It's on the board. Only your first {{count}} hangs in a day are announced.",
  private: 'Your invitations are out',
  privateHint: 'Nobody else can see this hang.',
  share: 'Share this hang',
} as const;
