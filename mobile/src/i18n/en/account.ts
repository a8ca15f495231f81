export const auth = {
  title: 'Stoopside',
  promise: 'Coffee, walks and games with the people who share your place.',
  email: 'E-mail',
  emailExample: 'you@example.com',
  sendCode: 'Send me a code',
  or: 'or',
  socialFailed: "That sign-in didn't work. Try again, or use your e-mail",
  reassurance: 'No password needed. Nobody else ever sees your e-mail address.',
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
  bioHint: 'Third floor, two cats, always up for a coffee',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  photoUnreadable: "That photo couldn't be read. Try another one",
  message: 'Message',
  inCommon: 'In common',
  sharedCommunity: 'Shared community',
  notConnected:
    'You can message someone, or add them to your Crew, once you share a community or a hang.',
  onlyAsked:
    'You can add them to your Crew once you share a community or they have a seat in your hang.',
} as const;

export const settings = {
  title: 'Settings',
  general: 'General',
  notifications: 'Notifications',
  notificationsHint: 'Alerts, reminders and e-mails about your hangs',
  remindersNeedPermission: "For reminders, allow notifications in your phone's settings",
  safety: 'Privacy and safety',
  account: 'Account',
  signOut: 'Sign out',
} as const;

export const privacy = {
  title: 'Privacy',
  location: 'Location',
  locationText:
    'Used only while the app is open. For Nearby and the map it is rounded to about 100 m, and to join at a place it is exact. None of these is stored.\n\n“Show me on map” stores a rounded position, which people who share a community with you can see. It is deleted within 60 minutes, or as soon as you leave the app.',
  contact: 'Contact information',
  contactText:
    'Your e-mail address signs you in, and brings you hang updates while the app is closed. No other user ever sees it.',
  content: 'Content',
  contentText:
    'Anyone signed in can see your name, photo and bio, unless a block is between you. Messages and files are stored on our server, for the people in their chat. A reported message is shown to whoever reads the report. Only you can see your Crew.',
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
