import { accountQuestions } from './account';
import { chatQuestions } from './chat';
import { communityQuestions } from './communities';
import { fileQuestions } from './files';
import { hangQuestions } from './hangQuestions';
import { safetyQuestions } from './safety';

/** What the app asks before anything that cannot be undone. */
export const questions = {
  ...accountQuestions,
  ...chatQuestions,
  ...communityQuestions,
  ...fileQuestions,
  ...hangQuestions,
  ...safetyQuestions,
  discard: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    yes: 'Discard',
    no: 'Keep editing',
  },
} as const;
