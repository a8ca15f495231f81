import type { Member } from '@stoopside/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  IconButton,
  ListView,
  PersonRow,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { MemberActions } from '../components/MemberActions';
import { useMembers } from '../hooks/useCommunities';

export function ManageMembersScreen({ route }: ScreenProps<'ManageMembers'>): ReactElement {
  const { communityId } = route.params;
  const [chosen, setChosen] = useState<Member | null>(null);

  return (
    <Screen header={<ScreenHeader title={t('admin.members')} />}>
      <ListView
        grouped
        list={useMembers(communityId, { moderation: true })}
        renderItem={(member) => (
          <PersonRow
            person={member}
            metIn={{ communityId }}
            trailing={member.role === 'admin' && <Badge label={t('communities.admin')} />}
          >
            <IconButton
              icon={Ellipsis}
              label={t('admin.manageName', { name: member.displayName })}
              onPress={() => setChosen(member)}
            />
          </PersonRow>
        )}
      />
      {chosen && (
        <MemberActions communityId={communityId} member={chosen} onClose={() => setChosen(null)} />
      )}
    </Screen>
  );
}
