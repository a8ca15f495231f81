import type {
  Attachment,
  Chat,
  ChatFile,
  ChatKind,
  HangStatus,
  HangType,
  Message,
  PlaceType,
} from '@stoopside/contract';
import type { Context } from '../context';
import { mayPin } from '../policies/chats';
import { statusAt } from '../policies/hangStates';
import { presentAttachment } from './files';
import { presentPerson, unavailablePerson, type PersonRow } from './people';

export interface MessageRow {
  id: string;
  chatId: string;
  seq: number;
  clientId: string;
  text: string | null;
  /** Times are text when the row came inside a JSON value. */
  createdAt: Date | string;
  deletedAt: Date | string | null;
  sender: PersonRow;
  file: Attachment | null;
}

export interface ChatRow {
  id: string;
  kind: ChatKind;
  createdAt: Date;
  revision: number;
  unavailable: boolean;
  unreadCount: number;
  muted: boolean;
  readsAfterSeq: number;
  moderates: boolean;
  lastMessage: MessageRow | null;
  person: PersonRow | null;
  community: { id: string; name: string; placeType: PlaceType } | null;
  hang: {
    id: string;
    title: string;
    type: HangType;
    status: HangStatus;
    startsAt: string;
    joinedCount: number;
  } | null;
}

export function presentMessage(context: Context, row: MessageRow): Message {
  return {
    id: row.id,
    chatId: row.chatId,
    seq: row.seq,
    clientId: row.clientId,
    sender: presentPerson(context, row.sender),
    text: row.text,
    attachment: row.file && presentAttachment(row.file),
    deleted: row.deletedAt !== null,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

/** A message that a block hides. The id stays, so that it can still be unpinned. */
export function unavailableMessage(context: Context, row: MessageRow): Message {
  return {
    ...presentMessage(context, row),
    sender: unavailablePerson(row.sender.id),
    text: null,
    attachment: null,
  };
}

export interface ChatFileRow extends MessageRow {
  chatTitle: string;
  hangStartsAt: Date | null;
}

export function presentChatFile(context: Context, row: ChatFileRow): ChatFile {
  return {
    ...presentMessage(context, row),
    chatTitle: row.chatTitle,
    hangStartsAt: row.hangStartsAt?.toISOString() ?? null,
  };
}

function presentChatHang(context: Context, { hang }: ChatRow): Chat['hang'] {
  if (!hang) return null;
  const startsAt = new Date(hang.startsAt);
  return {
    id: hang.id,
    type: hang.type,
    status: statusAt({ status: hang.status, startsAt }, context.clock.now()),
    startsAt: startsAt.toISOString(),
    joinedCount: hang.joinedCount,
  };
}

function presentChatPerson(context: Context, { person, unavailable }: ChatRow): Chat['person'] {
  if (!person) return null;
  return unavailable ? unavailablePerson(person.id) : presentPerson(context, person);
}

/** `reachableIds` are the people whom the viewer may message. */
export function presentChat(context: Context, row: ChatRow, reachableIds: string[]): Chat {
  const canSend = row.person === null || reachableIds.includes(row.person.id);
  const person = presentChatPerson(context, row);
  return {
    id: row.id,
    kind: row.kind,
    title: person?.displayName ?? row.hang?.title ?? row.community?.name ?? '',
    createdAt: row.createdAt.toISOString(),
    lastMessage: row.lastMessage && presentMessage(context, row.lastMessage),
    unreadCount: row.unreadCount,
    revision: row.revision,
    community: row.community && { id: row.community.id, placeType: row.community.placeType },
    hang: presentChatHang(context, row),
    person,
    unavailable: row.unavailable,
    muted: row.muted,
    earlierMessagesHidden: row.readsAfterSeq > 0,
    can: { send: canSend, pin: mayPin(row), deleteAny: row.moderates },
  };
}
