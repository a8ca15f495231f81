import type { ReactElement } from 'react';
import { Screen, ScrollBody, Section, WaitingScreen } from '../../../components/ui';
import { hasCode, messageOf } from '../../../core/errors';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useDoubleTapGuard, useNow } from '../../../services';
import { PeopleYouMet } from '../../crew';
import { HangDocuments } from '../../files';
import { Announcements } from '../components/detail/Announcements';
import { ArrivalChoice } from '../components/detail/ArrivalChoice';
import { GuestList } from '../components/detail/GuestList';
import { GuestTimeOptions } from '../components/detail/GuestTimeOptions';
import { HangFacts } from '../components/detail/HangFacts';
import { HangHeader } from '../components/detail/HangHeader';
import { HangHeading } from '../components/detail/HangHeading';
import { HangNotFound } from '../components/detail/HangNotFound';
import { HangNotices } from '../components/detail/HangNotices';
import { HostLists } from '../components/detail/HostLists';
import { HostOptions } from '../components/detail/HostOptions';
import { HostTimeOptions } from '../components/detail/HostTimeOptions';
import { MessageHostButton } from '../components/detail/MessageHostButton';
import { primaryActionFor } from '../components/detail/primaryAction';
import { RequestCard } from '../components/detail/RequestCard';
import { RequestNote } from '../components/detail/RequestNote';
import { SecondaryActions } from '../components/detail/SecondaryActions';
import { useHang } from '../hooks/useHang';
import { hasTimesOnOffer } from '../status';

export function HangScreen({ route }: ScreenProps<'Hang'>): ReactElement {
  const { hangId, justPosted = false } = route.params;
  const source = useHang(hangId);
  const now = useNow();
  const guard = useDoubleTapGuard();
  const hang = source.data;
  if (!hang) {
    return hasCode(source.error, 'not_found') ? (
      <HangNotFound title={messageOf(source.error)} />
    ) : (
      <WaitingScreen source={source} />
    );
  }

  const { can } = hang;
  const requests = hang.requests ?? [];
  const hasMetPeople = hang.myState === 'joined' && new Date(hang.startsAt) <= now;

  return (
    <Screen key={hangId} header={<HangHeader hang={hang} />} footer={primaryActionFor(hang, guard)}>
      <ScrollBody onRefresh={source.refetch}>
        <HangHeading hang={hang} />
        <HangNotices hang={hang} now={now} justPosted={justPosted} />
        <Announcements hang={hang} now={now} />
        {can.pickTime && hasTimesOnOffer(hang) && <HostTimeOptions hang={hang} now={now} />}
        {can.setAvailability && hasTimesOnOffer(hang) && <GuestTimeOptions hang={hang} now={now} />}
        <HangFacts hang={hang} now={now} />
        <HangDocuments hang={hang} />
        <RequestNote hang={hang} />
        {requests.length > 0 && (
          <Section title={t('hosting.asking')}>
            {requests.map((asker) => (
              <RequestCard key={asker.id} hang={hang} asker={asker} guard={guard} />
            ))}
          </Section>
        )}
        {can.setArrival && hang.joinedCount > 1 && <ArrivalChoice hang={hang} />}
        {!can.pickTime && <GuestList hang={hang} />}
        <HostLists hang={hang} guard={guard} />
        {hasMetPeople && <PeopleYouMet hangId={hangId} />}
        <HostOptions hang={hang} />
        {can.messageHost && <MessageHostButton hostId={hang.hostId} />}
        <SecondaryActions hang={hang} />
      </ScrollBody>
    </Screen>
  );
}
