import { z } from 'zod';
import type { Account } from './people';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }))
  .refine((email) => /\.[^@]+$/.test(email), EMAIL_MESSAGE);

/** Takes a code as people paste it: with spaces or dashes, or in full-width digits. */
export function tidyCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\u200b-\u200f-]/g, '');
}

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerifySchema = z.object({
  email: emailSchema,
  code: z.string('Enter the code from your e-mail').transform(tidyCode),
});
export type CodeVerifyInput = z.output<typeof codeVerifySchema>;

export const socialSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1),
  nonce: z.string().optional(),
});
export type SocialSignInInput = z.output<typeof socialSignInSchema>;
export type SocialProvider = SocialSignInInput['provider'];

export interface SignedIn {
  token: string;
  user: Account;
}
