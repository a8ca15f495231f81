/** Says where a hang stands, and where the viewer stands in it. */
import type { Hang } from '@stoopside/contract';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Notice, type NoticeProps } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { t } from '../../../../i18n';

const LOOKS = {
  cancelled: { tone: 'danger', icon: CalendarX },
  expired: {},
  closedAsHost: { icon: Lock },
  closed: { icon: Lock },
  fullAsHost: { tone: 'warm', icon: Users },
  full: { tone: 'warm', icon: Users },
  going: { tone: 'good', icon: CircleCheck },
  goingWhileClosed: { tone: 'good', icon: CircleCheck },
  requested: { tone: 'warning', icon: Hourglass },
  requestedWhileFull: { tone: 'warning', icon: Hourglass },
  waitlisted: { tone: 'warning', icon: Hourglass },
  invited: { tone: 'warm', icon: MailOpen },
  invitedWhileFull: { tone: 'warm', icon: MailOpen },
  declined: {},
} satisfies Record<string, Partial<NoticeProps>>;

type Face = keyof typeof LOOKS;

function hostFace({ status }: Hang): Face | null {
  if (status === 'closed') return 'closedAsHost';
  return status === 'full' ? 'fullAsHost' : null;
}

function guestFace({ status, myState }: Hang): Face | null {
  if (myState === 'joined') return status === 'closed' ? 'goingWhileClosed' : 'going';
  if (myState === 'requested') return status === 'full' ? 'requestedWhileFull' : 'requested';
  if (myState === 'invited') return status === 'full' ? 'invitedWhileFull' : 'invited';
  if (myState === 'waitlisted' || myState === 'declined') return myState;
  return status === 'closed' || status === 'full' ? status : null;
}

function faceOf(hang: Hang): Face | null {
  if (hang.status === 'cancelled' || hang.status === 'expired') return hang.status;
  return isMe(hang.hostId) ? hostFace(hang) : guestFace(hang);
}

export function HangStanding({ hang }: { hang: Hang }): ReactElement {
  const face = faceOf(hang);
  const facts = { host: hang.host.displayName, place: hang.myWaitlistPlace ?? 0 };
  return (
    <>
      {face && (
        <Notice
          {...LOOKS[face]}
          title={t(`standing.${face}.title`, facts)}
          message={t(`standing.${face}.message`, facts)}
        />
      )}
      {hang.hasAvoidedGuest && (
        <Notice tone="warning" icon={TriangleAlert} message={t('hangs.avoidedGuest')} />
      )}
    </>
  );
}
