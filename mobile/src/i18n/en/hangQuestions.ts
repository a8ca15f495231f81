export const hangQuestions = {
  closeHang: {
    title: 'Close this hang?',
    message: 'It leaves the board. Requests, invitations and the waitlist end; your guests stay.',
    yes: 'Close hang',
    no: 'Keep it open',
  },
  openToCommunity: {
    title: 'Open this hang to {{name}}?',
    message: "Its members are told, see who is going, and can ask to join. This can't be undone.",
    yes: 'Open it',
    no: 'Keep it private',
  },
  leaveHang: {
    title: 'Leave this hang?',
    message: 'You give up your seat, and the group chat and its files with it.',
    yes: 'Leave',
    no: 'Stay',
  },
  leaveWaitlist: {
    title: 'Leave the waitlist?',
    message: 'You lose your place in the line.',
    yes: 'Leave',
    no: 'Stay',
  },
  withdrawRequest: {
    title: 'Withdraw your request?',
    message: 'You can ask again later.',
    yes: 'Withdraw',
    no: 'Keep it',
  },
  removeGuest: {
    title: 'Remove {{name}}?',
    message: "They lose their seat and the group chat, and can't ask again.",
    yes: 'Remove',
    no: 'Cancel',
  },
  removeWaiting: {
    title: 'Take {{name}} off the waitlist?',
    message: "They lose their place in the line, and can't ask again.",
    yes: 'Take off',
    no: 'Cancel',
  },
  withdrawInvitation: {
    title: "Withdraw {{name}}'s invitation?",
    message: 'They are told. A person can be invited to a hang twice at most.',
    yes: 'Withdraw',
    no: 'Cancel',
  },
} as const;
