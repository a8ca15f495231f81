export const device = {
  reminderChannel: 'Hang reminders',
} as const;
