export const device = {
  reminderChannel: 'Hang reminders',
  dateAndTime: 'Date and time',
  calendarDenied: 'To add this hang, allow Stoopside to use your calendar in Settings.',
  location: {
    services_off: 'Location is switched off on this phone. Turn it on in Settings and try again.',
    approximate:
      'Stoopside can see only your approximate location, which can’t show that you are at the place. Turn on Precise Location for Stoopside in Settings.',
    no_fix: 'We couldn’t find where you are. Move near a window or step outside, and try again.',
  },
  files: {
    gone: 'This file is no longer available.',
    interrupted: 'The download didn’t finish. Check your connection and try again.',
    noSpace: 'There isn’t enough space on this phone for the file. Free some up and try again.',
  },
  map: {
    cluster: '{{count}} communities',
    spot: 'The community’s spot',
  },
  social: {
    apple: 'Sign in with Apple',
    google: 'Sign in with Google',
  },
} as const;
