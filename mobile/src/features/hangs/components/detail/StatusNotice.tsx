import type { Hang } from '@stoopside/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { t } from '../../../../i18n';

const NOTICES = {
  closedAsHost: { icon: Lock },
  closed: { icon: Lock },
  fullAsHost: { tone: 'warm', icon: Users },
  full: { tone: 'warm', icon: Users },
  going: { tone: 'good', icon: CircleCheck },
  confirmed: { tone: 'good', icon: CircleCheck },
  goingWhileClosed: { tone: 'good', icon: CircleCheck },
  requested: { tone: 'warning', icon: Hourglass },
  requestedWhileFull: { tone: 'warning', icon: Hourglass },
  waitlisted: { tone: 'warning', icon: Hourglass },
  invited: { tone: 'warm', icon: MailOpen },
  invitedWhileFull: { tone: 'warm', icon: MailOpen },
  invitedToFindTime: { tone: 'warm', icon: MailOpen },
  saidNo: {},
  declined: {},
} satisfies Record<string, Partial<NoticeProps>>;

type NoticeName = keyof typeof NOTICES;

function noticeForHost({ status }: Hang): NoticeName | null {
  if (status === 'closed') return 'closedAsHost';
  return status === 'full' ? 'fullAsHost' : null;
}

function noticeForGuest({ status, myConfirmation }: Hang): NoticeName {
  if (myConfirmation === 'confirmed') return 'confirmed';
  return status === 'closed' ? 'goingWhileClosed' : 'going';
}

function noticeForInvitee({ status, timeOptions }: Hang): NoticeName | null {
  if (timeOptions) return timeOptions.length > 0 ? 'invitedToFindTime' : null;
  return status === 'full' ? 'invitedWhileFull' : 'invited';
}

function noticeFor(hang: Hang): NoticeName | null {
  const { status, myState, can } = hang;
  if (isMe(hang.hostId)) return noticeForHost(hang);
  if (myState === 'joined') return noticeForGuest(hang);
  if (myState === 'invited') return noticeForInvitee(hang);
  if (myState === 'requested') return status === 'full' ? 'requestedWhileFull' : 'requested';
  if (myState === 'waitlisted' || myState === 'declined') return myState;
  if (can.accept || can.setAvailability) return 'saidNo';
  return status === 'closed' || status === 'full' ? status : null;
}

/** The status of an upcoming hang, and the viewer's part in it. */
export function StatusNotice({ hang }: { hang: Hang }): ReactElement | null {
  const name = noticeFor(hang);
  if (!name) return null;

  const values = { host: hang.host.displayName, place: hang.myWaitlistPlace ?? 0 };
  return (
    <Notice
      {...NOTICES[name]}
      title={t(`hangStatus.${name}.title`, values)}
      message={t(`hangStatus.${name}.message`, values)}
    />
  );
}
