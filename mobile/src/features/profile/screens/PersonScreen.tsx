import type { Profile } from '@stoopside/contract';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import {
  Group,
  IconTile,
  LinkRow,
  NotLoaded,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  Section,
} from '../../../components/ui';
import { useStack, type ScreenProps } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { describeTimeTogether } from '../../crew';
import { SafetyRows } from '../../safety';
import { PersonActions } from '../components/PersonActions';
import { Portrait } from '../components/Portrait';
import { usePerson } from '../hooks/usePerson';

function InCommon({ person }: { person: Profile }): ReactElement {
  const stack = useStack();
  const now = useNow();
  return (
    <Section title={t('profile.inCommon')}>
      <Group>
        <Row
          title={describeTimeTogether(person, now)}
          leading={<IconTile icon={CalendarHeart} size={36} tone="warm" />}
        />
        {person.sharedCommunities.map(({ id, name }) => (
          <LinkRow
            key={id}
            icon={Building}
            title={name}
            detail={t('profile.sharedCommunity')}
            onPress={() => stack.navigate('Community', { communityId: id })}
          />
        ))}
      </Group>
    </Section>
  );
}

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { userId, ...metIn } = route.params;
  const source = usePerson(userId);
  const person = source.data;

  return (
    <Screen header={<ScreenHeader />}>
      {person ? (
        <ScrollBody onRefresh={source.refetch}>
          <Portrait person={person} bio={person.bio} />
          {!isMe(userId) && (
            <>
              <PersonActions person={person} />
              <InCommon person={person} />
              <SafetyRows userId={userId} name={person.displayName} metIn={metIn} />
            </>
          )}
        </ScrollBody>
      ) : (
        <NotLoaded source={source} />
      )}
    </Screen>
  );
}
