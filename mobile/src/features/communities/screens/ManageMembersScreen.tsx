import { FORMER_MEMBER_DAYS, type ManagedMember } from '@stoopside/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  EmptyState,
  IconButton,
  ListView,
  PersonRow,
  Screen,
  ScreenHeader,
  SearchField,
  Segments,
  VStack,
} from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { shortDate } from '../../../utils/time';
import { MemberActions } from '../components/MemberActions';
import { MEMBER_LISTS, useManagedMembers, type MemberListName } from '../hooks/useMembers';

function describeMembership({ joinedVia, joinedAt, leftAt }: ManagedMember, now: Date): string {
  if (leftAt) return t('admin.left', { date: shortDate(leftAt, now) });
  return t([`admin.joinedVia.${joinedVia}`, 'admin.joined'], { date: shortDate(joinedAt, now) });
}

export function ManageMembersScreen({ route }: ScreenProps<'ManageMembers'>): ReactElement {
  const { communityId } = route.params;
  const now = useNow();
  const [list, setList] = useState<MemberListName>('current');
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ManagedMember | null>(null);

  const header = (
    <VStack gap="md">
      <Segments
        options={MEMBER_LISTS}
        value={list}
        labelOf={(option) => t(`admin.memberLists.${option}`)}
        onChange={setList}
      />
      <SearchField label={t('communities.searchMembers')} value={search} onChange={setSearch} />
    </VStack>
  );

  const empty = search ? (
    <EmptyState icon={Users} title={t('communities.noMatch')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('admin.nobodyLeft')}
      message={t('admin.nobodyLeftHint', { days: FORMER_MEMBER_DAYS })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('admin.members')} />}>
      <ListView
        grouped
        list={useManagedMembers(communityId, list, search)}
        header={header}
        empty={empty}
        renderItem={(member) => (
          <PersonRow
            person={member}
            metIn={{ communityId }}
            detail={describeMembership(member, now)}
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
