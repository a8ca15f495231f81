import type { Profile } from '@stoopside/contract';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { Group, IconTile, LinkRow, Row, Section } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { describeTimeTogether } from '../../crew';

export function InCommon({ person }: { person: Profile }): ReactElement {
  const stack = useStack();
  const timeTogether = describeTimeTogether(person, useNow());

  return (
    <Section title={t('profile.inCommon')}>
      <Group>
        {person.hangsTogether > 0 ? (
          <LinkRow
            icon={CalendarHeart}
            title={timeTogether}
            onPress={() =>
              stack.navigate('HangsTogether', { userId: person.id, name: person.displayName })
            }
          />
        ) : (
          <Row
            title={timeTogether}
            leading={<IconTile icon={CalendarHeart} size={36} tone="warm" />}
          />
        )}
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
