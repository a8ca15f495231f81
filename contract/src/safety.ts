import { z } from 'zod';
import { TEXT_LIMITS } from './limits';
import type { Person } from './people';
import { optionalText } from './text';
import { idSchema } from './values';

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportStatus = 'open' | 'resolved';

/** Who is reported, and where it happened. The place decides who reads the report. */
export const reportSubjectSchema = z.object({
  targetUserId: idSchema,
  messageId: idSchema.nullish(),
  communityId: idSchema.nullish(),
  hangId: idSchema.nullish(),
});
export type ReportSubject = z.output<typeof reportSubjectSchema>;

export const newReportSchema = reportSubjectSchema.extend({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  text: optionalText(TEXT_LIMITS.reportText),
  clientId: idSchema.optional(),
});
export type NewReport = z.output<typeof newReportSchema>;

export const resolveReportSchema = z.object({ hideMessage: z.boolean().default(false) });

export interface ReportAudience {
  audience: 'admins' | 'operator';
}

export interface ReportReceipt extends ReportAudience {
  id: string;
  status: ReportStatus;
}

/** A report as an admin sees it: never with who made it. */
export interface AdminReport {
  id: string;
  targetUserId: string;
  target: Person;
  reason: ReportReason;
  text: string | null;
  messageId: string | null;
  /** As it was when reported. Null if long deleted, or from before this admin joined a home. */
  message: { text: string | null; fileName: string | null } | null;
  /** The hang that it was made from, as that was then. */
  hang: { title: string; note: string | null } | null;
  status: ReportStatus;
  createdAt: string;
  actionsTaken: { messageHidden: boolean; memberRemoved: boolean };
  can: { hideMessage: boolean; removeMember: boolean };
}
