import type { Hang } from '@stoopside/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Notice } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { CancelledNotice, ExpiredNotice } from './PastHangNotices';
import { PostedNotice } from './PostedNotice';
import { StatusNotice } from './StatusNotice';
import { StillComing } from './StillComing';

interface HangNoticesProps {
  hang: Hang;
  now: Date;
  justPosted: boolean;
}

function MostImportantNotice({ hang, now, justPosted }: HangNoticesProps): ReactElement {
  if (hang.status === 'cancelled') return <CancelledNotice hang={hang} />;
  if (hang.status === 'expired') return <ExpiredNotice hang={hang} now={now} />;
  if (hang.can.confirm) return <StillComing hangId={hang.id} />;
  if (justPosted && hang.status === 'open') return <PostedNotice hang={hang} />;
  return <StatusNotice hang={hang} />;
}

export function HangNotices(props: HangNoticesProps): ReactElement {
  return (
    <>
      <MostImportantNotice {...props} />
      {props.hang.hasAvoidedGuest && (
        <Notice tone="warning" icon={TriangleAlert} message={t('hangs.avoidedGuest')} />
      )}
    </>
  );
}
