import type { Community } from '@stoopside/contract';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { IconButton, ScreenHeader } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { dotted } from '../../../utils/words';
import { describeCommunity, describeOpenReports } from '../describeCommunity';
import { useLeaveCommunity } from '../hooks/useLeaveCommunity';

interface CommunityHeaderProps {
  community: Community;
  chatId: string;
}

export function CommunityHeader({ community, chatId }: CommunityHeaderProps): ReactElement {
  const stack = useStack();
  const { id: communityId, name } = community;
  const leaving = useLeaveCommunity(community);

  return (
    <ScreenHeader title={name} subtitle={describeCommunity(community)}>
      <IconButton
        icon={FolderOpen}
        label={t('files.title')}
        onPress={() => stack.navigate('ChatFiles', { chatId })}
      />
      {community.myRole === 'admin' ? (
        <IconButton
          icon={Settings}
          label={dotted(t('admin.settings'), describeOpenReports(community))}
          count={community.openReportCount ?? 0}
          onPress={() => stack.navigate('CommunitySettings', { communityId })}
        />
      ) : (
        <IconButton
          icon={LogOut}
          label={t('communities.leave')}
          busy={leaving.isPending}
          onPress={leaving.askAndLeave}
        />
      )}
    </ScreenHeader>
  );
}
