import { z } from 'zod';
import type { Account } from './people';
import { tidyLine } from './text';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';

// Node and the phone both have URL, but this package is compiled without the types of either.
declare const URL: { new (url: string): { hostname: string }; canParse: (url: string) => boolean };

const NON_ASCII_DOMAIN = /@(?=.*\P{ASCII})([\p{Letter}\p{Mark}\p{Number}.-]+)$/u;

/** The server's URL gives a domain's punycode form. The phone's leaves it as it was typed. */
function withAsciiDomain(email: string): string {
  return email.replace(NON_ASCII_DOMAIN, (typed, domain: string) => {
    const address = `https://${domain}`;
    return URL.canParse(address) ? `@${new URL(address).hostname}` : typed;
  });
}

function isEmail(email: string): boolean {
  // HTML's pattern knows only ASCII, so the letters of other scripts are checked as an "x".
  const inAscii = email.replace(NON_ASCII_DOMAIN, (domain) => domain.replace(/\P{ASCII}/gu, 'x'));
  return z.regexes.html5Email.test(inAscii) && /\.[^@]+$/.test(email);
}

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite((typed) => tidyLine(typed).normalize('NFKC').toLowerCase())
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .overwrite(withAsciiDomain)
  .refine(isEmail, EMAIL_MESSAGE);

/** Unicode lays out each script's digits from 0 to 9 in a row, and some such rows touch. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let first = codePoint;
  while (/\p{Decimal_Number}/u.test(String.fromCodePoint(first - 1))) first -= 1;
  return String((codePoint - first) % 10);
}

/** Takes a code as people type or paste it: with spaces or dashes, in any script's digits. */
export function tidyCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Dash}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(/\p{Decimal_Number}/gu, toAsciiDigit);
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
  /** Apple's one-time code. With it, deleting the account also revokes the sign-in at Apple. */
  authorizationCode: z.string().optional(),
});
export type SocialSignInInput = z.output<typeof socialSignInSchema>;
export type SocialProvider = SocialSignInInput['provider'];

export interface SignedIn {
  token: string;
  user: Account;
}
