import type { Community } from '@stoopside/contract';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  EmptyState,
  Group,
  LinkRow,
  ListView,
  PersonRow,
  SearchField,
  VStack,
} from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useMembers } from '../hooks/useMembers';
import { PosterRow } from './PosterRow';

export function MemberList({ community }: { community: Community }): ReactElement {
  const stack = useStack();
  const [search, setSearch] = useState('');
  const communityId = community.id;

  const header = (
    <VStack gap="md">
      <SearchField label={t('communities.searchMembers')} value={search} onChange={setSearch} />
      {community.myRole === 'admin' && search === '' && (
        <Group>
          <PosterRow communityId={communityId} />
          <LinkRow
            icon={Users}
            title={t('admin.members')}
            onPress={() => stack.navigate('ManageMembers', { communityId })}
          />
        </Group>
      )}
    </VStack>
  );

  return (
    <ListView
      grouped
      list={useMembers(communityId, search)}
      header={header}
      empty={<EmptyState icon={Users} title={t('communities.noMatch')} />}
      renderItem={(member) => (
        <PersonRow
          person={member}
          metIn={{ communityId }}
          trailing={member.role === 'admin' && <Badge label={t('communities.admin')} />}
        />
      )}
    />
  );
}
