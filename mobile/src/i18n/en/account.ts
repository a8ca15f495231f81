export const auth = {
  title: 'Stoopside',
  promise: 'Coffee, walks and games with the people who share your place.',
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send me a code',
  or: 'or',
  socialFailed: "That sign-in didn't work. Try again, or use your e-mail",
  reassurance: 'No password needed. Nobody else ever sees your e-mail address.',
  acceptsTerms: 'By continuing, you accept the terms.',
  terms: 'Terms',
  privacy: 'Privacy',
  contact: 'Contact',
  checkEmail: 'Check your e-mail',
  codeSent: 'We sent a code to {{email}}. It works for {{minutes}} minutes.',
  code: '6-digit code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way',
} as const;

export const profile = {
  setup: 'Say hello',
  setupHint: 'This is how people see you in hangs and chats.',
  otherAccount: 'Use another account',
  edit: 'Edit profile',
  name: 'Name',
  nameHint: 'What people call you',
  bio: 'Short bio',
  bioHint: 'Two cats, bad at chess, always up for a coffee',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  photoUnreadable: "That photo couldn't be read. Try another one",
  message: 'Message',
  inviteToHang: 'Invite to a hang',
  hosting: 'Hosting',
  hangsWith: 'Hangs with {{name}}',
  hangsWithHint: 'A hang shows here once it starts, if you both have a seat.',
  inCommon: 'In common',
  sharedCommunity: 'Shared community',
  notConnected:
    'You can message someone, or add them to your Crew, once you share a community or a hang.',
  messageOnly:
    'You can add them to your Crew once you share a community, or both have a seat in a hang.',
} as const;

export const settings = {
  title: 'Settings',
  general: 'General',
  notifications: 'Notifications',
  notificationsHint: 'All alerts, reminders and e-mails',
  remindersNeedPermission: "For reminders, allow notifications in your phone's settings",
  safety: 'Privacy and safety',
  about: 'About',
  terms: 'Terms',
  termsHint: 'By continuing to use Stoopside, you accept them',
  privacyPolicy: 'Privacy policy',
  contact: 'Contact us',
  account: 'Account',
  signOut: 'Sign out',
} as const;

export const privacy = {
  title: 'Your data',
  location: 'Location',
  locationText:
    'Used only while the app is open. For Nearby and the map it is rounded to about 100 m, and to join at a place it is exact. None of these is stored.\n\n“Show me on map” stores the rounded spot where you switch it on, which people who share a community with you can see. It is deleted within 60 minutes, or as soon as you leave the app.',
  contact: 'Contact information',
  contactText:
    'Your e-mail address signs you in, and brings you new hangs, Updates and unread messages while the app is closed. You can turn each off in Settings. No other user ever sees your address.',
  content: 'Content',
  contentText:
    'Anyone signed in can see your name, photo and bio, unless a block is between you. Messages and files are stored on our server, for the people in their chat, and the start of an unread message may be e-mailed to them.\n\nA deleted message’s text and file name are kept for seven days, only in case it is reported. A reported message or hang is shown to whoever reads the report. Admins see how and when you joined or left their community. Only you can see your Crew.',
  identifiers: 'Identifiers',
  identifiersText:
    'Your account has a random id, and each phone has a sign-in token and perhaps a notification token. Crash reports hold no message text, e-mail address or position. There are no ads, and nothing tracks you across other apps.',
} as const;

export const deletion = {
  title: 'Delete account',
  action: 'Delete my account',
  goes: 'What goes',
  goesText:
    'Your e-mail address, name, bio and photo, your memberships, your Crew and your seats. Upcoming hangs that you host are cancelled, and you are signed out everywhere.',
  stays: 'What stays',
  staysText:
    'Your messages, files and past hangs stay, under the name “Deleted user”. Where you are the last admin, the longest-standing member takes over; a community left empty is deleted. Signing in again starts a new account.',
} as const;

export const accountQuestions = {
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
