import type { ReactElement } from 'react';
import {
  Button,
  Screen,
  ScreenHeader,
  ScrollBody,
  Section,
  WaitingScreen,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { PeopleYouMet } from '../../crew';
import { ArrivalChoice } from '../components/detail/ArrivalChoice';
import { GuestList } from '../components/detail/GuestList';
import { HangFacts } from '../components/detail/HangFacts';
import { HangHeading } from '../components/detail/HangHeading';
import { HangStanding } from '../components/detail/HangStanding';
import { HostLists } from '../components/detail/HostLists';
import { InviteButton } from '../components/detail/InviteButton';
import { mainActionFor } from '../components/detail/mainAction';
import { QuietActions } from '../components/detail/QuietActions';
import { RequestCard } from '../components/detail/RequestCard';
import { RequestNote } from '../components/detail/RequestNote';
import { useHang } from '../hooks/useHang';
import { useRefreshAsTimePasses } from '../hooks/useRefreshAsTimePasses';

export function HangScreen({ route, navigation }: ScreenProps<'Hang'>): ReactElement {
  const { hangId } = route.params;
  const source = useHang(hangId);
  const now = useNow();
  const hang = source.data;
  useRefreshAsTimePasses(hang, now);
  if (!hang) return <WaitingScreen source={source} />;

  const { can } = hang;
  const requests = hang.requests ?? [];
  const hasMetPeople = hang.myState === 'joined' && new Date(hang.startsAt) <= now;
  const header = (
    <ScreenHeader>
      {can.edit && (
        <Button
          small
          variant="link"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditHang', { hangId })}
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen key={hangId} header={header} footer={mainActionFor(hang)}>
      <ScrollBody onRefresh={source.refetch}>
        <HangHeading hang={hang} />
        <HangStanding hang={hang} />
        <HangFacts hang={hang} now={now} />
        {can.editNote && <RequestNote hang={hang} />}
        {requests.length > 0 && (
          <Section title={t('hosting.asking')}>
            {requests.map((asker) => (
              <RequestCard key={asker.id} hang={hang} asker={asker} />
            ))}
          </Section>
        )}
        {can.setArrival && hang.joinedCount > 1 && <ArrivalChoice hang={hang} />}
        <GuestList hang={hang} />
        <HostLists hang={hang} />
        {hasMetPeople && <PeopleYouMet hangId={hangId} />}
        {can.invite && <InviteButton hangId={hangId} />}
        <QuietActions hang={hang} />
      </ScrollBody>
    </Screen>
  );
}
