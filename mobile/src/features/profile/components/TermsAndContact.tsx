import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Group, LinkRow, Section } from '../../../components/ui';
import { t } from '../../../i18n';
import { useOpenPage } from '../../auth';

export function TermsAndContact(): ReactElement {
  const openPage = useOpenPage();
  return (
    <Section capitals title={t('settings.about')}>
      <Group>
        <LinkRow
          icon={FileText}
          title={t('settings.terms')}
          detail={t('settings.termsHint')}
          onPress={() => openPage('terms')}
        />
        <LinkRow
          icon={Lock}
          title={t('settings.privacyPolicy')}
          onPress={() => openPage('privacy')}
        />
        <LinkRow icon={Mail} title={t('settings.contact')} onPress={() => openPage('contact')} />
      </Group>
    </Section>
  );
}
