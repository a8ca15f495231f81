import Link from 'lucide-react-native/icons/link';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button, IconButton, ListView, Screen, TabHeader } from '../../../components/ui';
import { useOpenTab, useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { CommunityRow } from '../components/CommunityRow';
import { FindCommunityPrompt } from '../components/FindCommunityPrompt';
import { useMyCommunities } from '../hooks/useCommunities';

export function CommunitiesScreen(): ReactElement {
  const stack = useStack();
  const openTab = useOpenTab();
  const communities = useMyCommunities();

  const header = (
    <TabHeader title={t('tabs.Communities')}>
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('communityForm.new')}
        onPress={() => stack.navigate('CreateCommunity')}
      />
    </TabHeader>
  );

  const waysToJoin = (
    <>
      <Button
        variant="secondary"
        icon={MapIcon}
        label={t('communities.findOnMap')}
        onPress={() => openTab('Map')}
      />
      <Button
        variant="secondary"
        icon={Link}
        label={t('invites.enter')}
        onPress={() => stack.navigate('EnterInvite')}
      />
    </>
  );

  return (
    <Screen header={header}>
      <ListView
        grouped
        list={communities}
        empty={<FindCommunityPrompt />}
        footer={communities.data?.length ? waysToJoin : undefined}
        renderItem={(community) => <CommunityRow community={community} />}
      />
    </Screen>
  );
}
