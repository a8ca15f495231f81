import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import { t } from '../../../i18n';
import { Explanation } from '../components/Explanation';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <ScrollBody>
        <Explanation icon={MapPin} title={t('privacy.location')} text={t('privacy.locationText')} />
        <Explanation icon={Mail} title={t('privacy.contact')} text={t('privacy.contactText')} />
        <Explanation
          icon={MessageCircle}
          title={t('privacy.content')}
          text={t('privacy.contentText')}
        />
        <Explanation
          icon={KeyRound}
          title={t('privacy.identifiers')}
          text={t('privacy.identifiersText')}
        />
      </ScrollBody>
    </Screen>
  );
}
