import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  Group,
  IconTile,
  LinkRow,
  Screen,
  ScreenHeader,
  ScrollBody,
  Section,
  SwitchRow,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { useAccount } from '../../../core/signIn';
import { t } from '../../../i18n';
import { EmailSwitches } from '../../email';
import { SignOutRow } from '../components/SignOutRow';
import { TermsAndContact } from '../components/TermsAndContact';
import { useSwitchNotifications } from '../hooks/useAccountActions';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const isOn = useAccount()?.notificationsEnabled ?? false;
  const switching = useSwitchNotifications();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollBody>
        <Section capitals title={t('settings.general')}>
          <Group>
            <SwitchRow
              title={t('settings.notifications')}
              detail={t('settings.notificationsHint')}
              leading={<IconTile icon={Bell} size={36} tone="warm" />}
              value={switching.isPending ? switching.variables : isOn}
              disabled={switching.isPending}
              onChange={switching.mutate}
            />
          </Group>
        </Section>
        {isOn && <EmailSwitches />}
        <Section capitals title={t('settings.safety')}>
          <Group>
            <LinkRow
              icon={Ban}
              title={t('safety.blockedPeople')}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
            <LinkRow
              icon={ShieldCheck}
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Group>
        </Section>
        <TermsAndContact />
        <Section capitals title={t('settings.account')}>
          <Group>
            <SignOutRow />
            <LinkRow
              destructive
              icon={Trash}
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Group>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
