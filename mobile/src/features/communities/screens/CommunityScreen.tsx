import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Group,
  HStack,
  Screen,
  ScreenHeader,
  Segments,
  VStack,
  WaitingScreen,
} from '../../../components/ui';
import { COMMUNITY_TABS, type ScreenProps } from '../../../core/routes';
import { space } from '../../../core/theme';
import { t } from '../../../i18n';
import { Conversation } from '../../chat';
import { CommunityHeader } from '../components/CommunityHeader';
import { InviteNeighboursButton, InviteNeighboursPrompt } from '../components/InviteNeighbours';
import { MemberList } from '../components/MemberList';
import { NewHangsSwitch } from '../components/NewHangsSwitch';
import { useCommunity } from '../hooks/useCommunities';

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

  const isAdmin = community.myRole === 'admin';
  const isOnlyMember = community.memberCount === 1;
  return (
    <Screen
      key={communityId}
      header={<CommunityHeader community={community} chatId={chatId} />}
      reachesBottom={tab === 'chat'}
    >
      <VStack gap="sm" style={styles.controls}>
        <HStack>
          <VStack fill>
            <Segments
              options={COMMUNITY_TABS}
              value={tab}
              labelOf={(option) => t(`communities.tabs.${option}`)}
              onChange={(chosen) => navigation.setParams({ tab: chosen })}
            />
          </VStack>
          {isAdmin && !isOnlyMember && <InviteNeighboursButton community={community} />}
        </HStack>
        {isOnlyMember && <InviteNeighboursPrompt community={community} />}
        {tab === 'hangs' && (
          <Group>
            <NewHangsSwitch community={community} />
          </Group>
        )}
      </VStack>
      {tab === 'chat' && <Conversation chatId={chatId} communityId={communityId} />}
      {tab === 'members' && <MemberList community={community} />}
      {tab === 'hangs' && <HangsTab communityId={communityId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
