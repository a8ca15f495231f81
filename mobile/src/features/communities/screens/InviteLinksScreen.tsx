import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListView, Screen, ScreenHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { InviteRow } from '../components/InviteRow';
import { useCommunity } from '../hooks/useCommunities';
import { useInvites } from '../hooks/useInvites';

export function InviteLinksScreen({ route, navigation }: ScreenProps<'InviteLinks'>): ReactElement {
  const { communityId } = route.params;
  const communityName = useCommunity(communityId).data?.name ?? '';
  const now = useNow();

  return (
    <Screen
      header={<ScreenHeader title={t('invites.title')} subtitle={communityName} />}
      footer={
        <Button
          icon={Plus}
          label={t('invites.new')}
          onPress={() => navigation.navigate('NewInvite', { communityId })}
        />
      }
    >
      <ListView
        grouped
        list={useInvites(communityId)}
        renderItem={(invite) => (
          <InviteRow key={invite.id} invite={invite} communityName={communityName} now={now} />
        )}
        empty={<EmptyState icon={Link} title={t('invites.none')} message={t('invites.noneHint')} />}
      />
    </Screen>
  );
}
