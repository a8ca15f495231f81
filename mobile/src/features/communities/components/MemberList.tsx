import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Badge, ListView, PersonRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { useMembers } from '../hooks/useCommunities';

export function MemberList({ community }: { community: Community }): ReactElement {
  return (
    <ListView
      grouped
      list={useMembers(community.id, { moderation: false })}
      renderItem={(member) => (
        <PersonRow
          person={member}
          metIn={{ communityId: community.id }}
          trailing={member.role === 'admin' && <Badge label={t('communities.admin')} />}
        />
      )}
    />
  );
}
