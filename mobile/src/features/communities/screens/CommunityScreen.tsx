import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  Segments,
  WaitingScreen,
} from '../../../components/ui';
import { COMMUNITY_TABS, type ScreenProps } from '../../../core/routes';
import { space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { Conversation } from '../../chat';
import { MemberList } from '../components/MemberList';
import { describeCommunity } from '../describeCommunity';
import { useCommunity } from '../hooks/useCommunities';
import { useQuitCommunity } from '../hooks/useCommunityActions';

type CommunityScreenProps = ScreenProps<'Community'> & {
  /** Handed in, because hangs depend on communities and not the other way round. */
  HangsTab: ComponentType<{ communityId: string }>;
};

export function CommunityScreen({
  route,
  navigation,
  HangsTab,
}: CommunityScreenProps): ReactElement {
  const { communityId, tab = 'chat' } = route.params;
  const source = useCommunity(communityId);
  const leave = useQuitCommunity(communityId, 'leave');
  const ask = useAsk();
  const community = source.data;

  if (!community) return <WaitingScreen source={source} />;
  const { name, chatId } = community;
  if (!chatId) {
    return (
      <Screen header={<ScreenHeader title={name} />}>
        <EmptyState
          icon={Lock}
          title={t('communities.accessEnded')}
          message={t('communities.accessEndedHint')}
        />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader title={name} subtitle={describeCommunity(community)}>
      <IconButton
        icon={FolderOpen}
        label={t('files.title')}
        onPress={() => navigation.navigate('ChatFiles', { chatId })}
      />
      {community.myRole === 'admin' && (
        <IconButton
          icon={Settings}
          label={t('admin.settings')}
          onPress={() => navigation.navigate('CommunitySettings', { communityId })}
        />
      )}
      <IconButton
        icon={LogOut}
        label={t('communities.leave')}
        busy={leave.isPending}
        onPress={() => ask('leaveCommunity', { name, onYes: leave.mutate })}
      />
    </ScreenHeader>
  );

  return (
    <Screen key={communityId} header={header} reachesBottom={tab === 'chat'}>
      <View style={styles.tabs}>
        <Segments
          options={COMMUNITY_TABS}
          value={tab}
          labelOf={(option) => t(`communities.tabs.${option}`)}
          onChange={(chosen) => navigation.setParams({ tab: chosen })}
        />
      </View>
      {tab === 'chat' && <Conversation chatId={chatId} communityId={communityId} />}
      {tab === 'members' && <MemberList community={community} />}
      {tab === 'hangs' && <HangsTab communityId={communityId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
