import type { Community } from '@stoopside/contract';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import {
  EmptyState,
  Group,
  LinkRow,
  Screen,
  ScreenHeader,
  ScrollBody,
  Section,
  WaitingScreen,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { CommunityHeading } from '../components/CommunityHeading';
import { PosterRow } from '../components/PosterRow';
import { describeOpenReports } from '../describeCommunity';
import { useCommunity } from '../hooks/useCommunities';
import { useQuitCommunity } from '../hooks/useCommunityActions';
import { useLeaveCommunity } from '../hooks/useLeaveCommunity';

function LeaveAndDeleteRows({ community }: { community: Community }): ReactElement {
  const ask = useAsk();
  const leaving = useLeaveCommunity(community);
  const deletion = useQuitCommunity(community.id, 'delete');
  return (
    <Group>
      <LinkRow
        icon={LogOut}
        title={t('communities.leave')}
        busy={leaving.isPending}
        onPress={leaving.askAndLeave}
      />
      {community.memberCount === 1 && (
        <LinkRow
          destructive
          icon={Trash}
          title={t('admin.deleteCommunity')}
          busy={deletion.isPending}
          onPress={() => ask('deleteCommunity', { name: community.name, onYes: deletion.mutate })}
        />
      )}
    </Group>
  );
}

export function CommunitySettingsScreen({
  route: { params },
  navigation,
}: ScreenProps<'CommunitySettings'>): ReactElement {
  const source = useCommunity(params.communityId);
  const community = source.data;
  if (!community) return <WaitingScreen title={t('admin.settings')} source={source} />;

  const header = <ScreenHeader title={t('admin.settings')} />;
  if (community.myRole !== 'admin') {
    return (
      <Screen header={header}>
        <EmptyState icon={Lock} title={t('admin.notAdmin')} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollBody>
        <CommunityHeading community={community} />
        <Section capitals title={t('admin.thePlace')}>
          <Group>
            <LinkRow
              icon={Pencil}
              title={t('communityForm.edit')}
              onPress={() => navigation.navigate('EditCommunity', params)}
            />
            <LinkRow
              icon={Link}
              title={t('invites.title')}
              onPress={() => navigation.navigate('InviteLinks', params)}
            />
            <PosterRow communityId={community.id} />
          </Group>
        </Section>
        <Section capitals title={t('admin.itsPeople')}>
          <Group>
            <LinkRow
              icon={Users}
              title={t('admin.members')}
              detail={t('admin.membersHint')}
              onPress={() => navigation.navigate('ManageMembers', params)}
            />
            <LinkRow
              icon={Flag}
              title={t('admin.reports')}
              detail={describeOpenReports(community)}
              onPress={() => navigation.navigate('ReviewReports', params)}
            />
          </Group>
        </Section>
        <LeaveAndDeleteRows community={community} />
      </ScrollBody>
    </Screen>
  );
}
