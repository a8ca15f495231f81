import type {
  CommonGround,
  Connection,
  CrewMember,
  CrewSuggestion,
  HangMention,
  Person,
} from '@stoopside/contract';
import type { Context } from '../context';
import { presentPerson, type PersonRow } from './people';

interface TogetherRow {
  hangsTogether: number;
  lastTogetherAt: Date | null;
}

export interface CrewRow extends PersonRow, TogetherRow {
  hosting: HangMention | null;
}

export interface SuggestionRow extends PersonRow {
  metAt: HangMention;
}

export interface ConnectionRow extends PersonRow {
  inCrew: boolean;
}

export interface AcquaintanceRow extends ConnectionRow, TogetherRow {
  bio: string | null;
  sharedCommunities: CommonGround['sharedCommunities'];
}

export type Acquaintance = Person & CommonGround & { bio: string | null };

function presentMention({ id, type, title, startsAt }: HangMention): HangMention {
  return { id, type, title, startsAt: new Date(startsAt).toISOString() };
}

export function presentCrewMember(context: Context, row: CrewRow): CrewMember {
  return {
    ...presentPerson(context, row),
    hangsTogether: row.hangsTogether,
    lastTogetherAt: row.lastTogetherAt?.toISOString() ?? null,
    hosting: row.hosting && presentMention(row.hosting),
  };
}

export function presentSuggestion(context: Context, row: SuggestionRow): CrewSuggestion {
  return { ...presentPerson(context, row), metAt: presentMention(row.metAt) };
}

export function presentConnection(context: Context, row: ConnectionRow): Connection {
  return { ...presentPerson(context, row), inCrew: row.inCrew };
}

export function presentAcquaintance(context: Context, row: AcquaintanceRow): Acquaintance {
  return {
    ...presentConnection(context, row),
    bio: row.bio,
    sharedCommunities: row.sharedCommunities,
    hangsTogether: row.hangsTogether,
    lastTogetherAt: row.lastTogetherAt?.toISOString() ?? null,
  };
}
