import { z } from 'zod';
import { tidyCode } from './auth';
import type { Range } from './limits';
import { idSchema, timeSchema, wholeNumber } from './values';

export const LINK_SCHEME = 'stoopside';
export const INVITE_CODE_LENGTH = 10;
export const DEFAULT_INVITE_DAYS = 30;
const INVITE_USES: Range = { min: 1, max: 100_000 };

export interface Invite {
  id: string;
  communityId: string;
  code: string;
  url: string;
  createdBy: string;
  createdAt: string;
  expiresAt: string | null;
  maxUses: number | null;
  uses: number;
  revoked: boolean;
  status: 'valid' | 'revoked' | 'expired' | 'used_up';
}

const CODE = `[a-z0-9]{${INVITE_CODE_LENGTH}}`;
// A mail scanner wraps a link in one of its own, percent-encoded. Two scanners encode it twice.
const SLASH = '(?:/|%2F|%252F)';
const CODE_IN_LINK = new RegExp(`${SLASH}(?:i|invite)${SLASH}(${CODE})(?![a-z0-9])`, 'i');
const CODE_ALONE = new RegExp(`^[^a-z0-9]*(${CODE})[^a-z0-9]*$`, 'i');

/** Finds the code in a link, in a sentence that holds a link, or typed by itself. */
export function findInviteCode(text: string): string | null {
  const match = CODE_IN_LINK.exec(text) ?? CODE_ALONE.exec(tidyCode(text));
  return match?.[1]?.toUpperCase() ?? null;
}

const CODE_MESSAGE = `Paste the invite link, or type its ${INVITE_CODE_LENGTH}-character code`;

export const inviteCodeSchema = z.object({
  code: z.string(CODE_MESSAGE).transform(findInviteCode).pipe(z.string(CODE_MESSAGE)),
});

export const newInviteSchema = z.object({
  expiresAt: timeSchema.nullish(),
  maxUses: wholeNumber(INVITE_USES).nullish(),
  clientId: idSchema.optional(),
});
export type NewInvite = z.output<typeof newInviteSchema>;

/** The form for a new link. Its number of uses is typed, in any digits, or left empty. */
export const inviteFormSchema = z.object({
  days: z.number().nullable(),
  maxUses: z
    .string()
    .transform((typed) => (typed.trim() ? Number(tidyCode(typed)) : null))
    .pipe(wholeNumber(INVITE_USES).nullable()),
});
export type InviteForm = z.output<typeof inviteFormSchema>;
