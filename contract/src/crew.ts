import type { z } from 'zod';
import { optionalPositionQuerySchema } from './geo';
import type { HangType } from './hangs';
import { TEXT_LIMITS } from './limits';
import { pageQuerySchema } from './paging';
import type { Person } from './people';
import { optionalLine } from './text';
import { idSchema } from './values';

export interface HangMention {
  id: string;
  type: HangType;
  title: string;
  startsAt: string;
}

export interface CrewMember extends Person {
  hangsTogether: number;
  lastTogetherAt: string | null;
  /** Their next hang that has a time, is not closed, and that the viewer may see. */
  hosting: HangMention | null;
}

export interface CrewSuggestion extends Person {
  metAt: HangMention;
}

/** Someone the viewer can invite. */
export interface Connection extends Person {
  inCrew: boolean;
}

export const crewQuerySchema = pageQuerySchema.extend(optionalPositionQuerySchema.shape);
export type CrewQuery = z.output<typeof crewQuerySchema>;

/** With `hangId`, only the people met at that hang. */
export const suggestionsQuerySchema = pageQuerySchema.extend({ hangId: idSchema.optional() });
export type SuggestionsQuery = z.output<typeof suggestionsQuerySchema>;

export const connectionsQuerySchema = pageQuerySchema.extend({
  /** Only the people who can still be invited to this hang of the viewer's. */
  hangId: idSchema.optional(),
  /** Only the people who can be invited to a new hang in this community of the viewer's. */
  communityId: idSchema.optional(),
  /** Only the people with a seat in this hang of the viewer's. */
  guestsOf: idSchema.optional(),
  search: optionalLine(TEXT_LIMITS.search),
});
export type ConnectionsQuery = z.output<typeof connectionsQuerySchema>;
