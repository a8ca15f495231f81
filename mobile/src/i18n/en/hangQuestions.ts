export const hangQuestions = {
  closeHang: {
    title: 'Close this hang?',
    message: 'It leaves the board. Requests, invitations and the waitlist end; your guests stay.',
    yes: 'Close hang',
    no: 'Keep it open',
  },
  cancelHang: {
    title: 'Cancel this hang?',
    message: "Everyone who joined or asked will be told. This can't be undone.",
    yes: 'Cancel hang',
    no: 'Keep it',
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
  declineInvitation: {
    title: "Can't make it?",
    message: 'The host will be told. If your plans change, you can still ask to join.',
    yes: 'Decline',
    no: 'Go back',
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
    message: "You can't invite them to this hang again.",
    yes: 'Withdraw',
    no: 'Cancel',
  },
} as const;
