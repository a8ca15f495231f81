export const safety = {
  report: 'Report',
  reportName: 'Report {{name}}',
  reportMessage: 'Report message',
  reason: "What's wrong?",
  reasons: {
    spam: 'Spam',
    harassment: 'Harassment',
    inappropriate: 'Inappropriate',
    other: 'Other',
  },
  whatHappened: 'What happened?',
  audience: {
    admins:
      "This goes to the community's admins, never to the person reported. They won't see who sent it.",
    operator: "This goes to the Stoopside team. The person reported won't be told.",
  },
  sendReport: 'Send report',
  reportSent: 'Report sent',
  block: 'Block',
  blockToo: 'Block them too',
  blocked: 'Blocked. You can undo this in Settings',
  thisPerson: 'this person',
  blockedPeople: 'Blocked users',
  unblock: 'Unblock',
  unblockName: 'Unblock {{name}}',
  noneBlocked: 'Nobody is blocked',
  noneBlockedHint: "You can block anyone from their profile. They aren't told.",
} as const;

export const safetyQuestions = {
  block: {
    title: 'Block {{name}}?',
    message:
      "You won't see each other's messages, hangs or profiles, and any seat in each other's upcoming hangs ends. They aren't told.",
    yes: 'Block',
    no: 'Cancel',
  },
  unblock: {
    title: 'Unblock {{name}}?',
    message:
      "They may be able to see and message you again. Crew links and seats in upcoming hangs don't come back.",
    yes: 'Unblock',
    no: 'Cancel',
  },
  hideMessage: {
    title: 'Hide this message?',
    message: 'It goes from the chat for everyone, and the report is resolved.',
    yes: 'Hide',
    no: 'Cancel',
  },
} as const;
