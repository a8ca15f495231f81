/** What the app asks before anything that cannot be undone. */
export const questions = {
  discard: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    yes: 'Discard',
    no: 'Keep editing',
  },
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
  deleteUnsent: {
    title: 'Delete this message?',
    message: "It hasn't been sent.",
    yes: 'Delete',
    no: 'Cancel',
  },
  block: {
    title: 'Block {{name}}?',
    message:
      "You won't see each other's messages, hangs or profiles, and any seat in each other's hangs ends. They aren't told.",
    yes: 'Block',
    no: 'Cancel',
  },
  unblock: {
    title: 'Unblock {{name}}?',
    message: "They may be able to see and message you again. Seats and Crew links don't come back.",
    yes: 'Unblock',
    no: 'Cancel',
  },
  leaveCommunity: {
    title: 'Leave {{name}}?',
    message: 'You give up its chat and member list, but keep your seats in hangs.',
    yes: 'Leave',
    no: 'Stay',
  },
  deleteCommunity: {
    title: 'Delete {{name}}?',
    message:
      "It leaves the map, its chat is deleted and its upcoming hangs are cancelled. This can't be undone.",
    yes: 'Delete',
    no: 'Cancel',
  },
  removeMember: {
    title: 'Remove {{name}}?',
    message:
      "They lose this community's chats and hangs. Only a new invite link lets them back in.",
    yes: 'Remove',
    no: 'Cancel',
  },
  stepDown: {
    title: 'Step down as admin?',
    message: 'Only another admin can give you the role back.',
    yes: 'Step down',
    no: 'Cancel',
  },
  revokeInvite: {
    title: 'Revoke this link?',
    message: 'It stops working. People who joined with it stay.',
    yes: 'Revoke',
    no: 'Cancel',
  },
  hideMessage: {
    title: 'Hide this message?',
    message: 'It goes from the chat for everyone, and the report is resolved.',
    yes: 'Hide',
    no: 'Cancel',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Unsent messages, saved files and reminders are removed from this phone.',
    yes: 'Sign out',
    no: 'Cancel',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message: "This can't be undone.",
    yes: 'Delete',
    no: 'Cancel',
  },
} as const;
