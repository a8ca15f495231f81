import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Group, LinkRow, Screen, ScrollBody, TabHeader } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { useAccount } from '../../../core/signIn';
import { t } from '../../../i18n';
import { PersonHeading } from '../components/PersonHeading';
import { SignOutRow } from '../components/SignOutRow';

export function ProfileScreen(): ReactElement {
  const stack = useStack();
  const account = useAccount();

  return (
    <Screen header={<TabHeader title={t('tabs.Profile')} />}>
      <ScrollBody>
        {account && (
          <PersonHeading
            person={{ ...account, displayName: account.displayName ?? '' }}
            bio={account.bio}
          />
        )}
        <Group>
          <LinkRow
            icon={Pencil}
            title={t('profile.edit')}
            onPress={() => stack.navigate('EditProfile')}
          />
          <LinkRow
            icon={CalendarCheck}
            title={t('board.myHangs')}
            onPress={() => stack.navigate('MyHangs')}
          />
          <LinkRow
            icon={Settings}
            title={t('settings.title')}
            onPress={() => stack.navigate('Settings')}
          />
        </Group>
        <Group>
          <SignOutRow />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
