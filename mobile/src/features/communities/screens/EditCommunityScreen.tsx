import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../components/ui';
import { useStack, type ScreenProps } from '../../../core/routes';
import { CommunityForm } from '../components/CommunityForm';
import { useCommunity } from '../hooks/useCommunities';
import { useEditCommunity } from '../hooks/useCommunityActions';

function EditForm({ community }: { community: Community }): ReactElement {
  const stack = useStack();
  const edit = useEditCommunity(community);
  return <CommunityForm community={community} save={edit} onSaved={() => stack.goBack()} />;
}

export function EditCommunityScreen({ route }: ScreenProps<'EditCommunity'>): ReactElement {
  const source = useCommunity(route.params.communityId);
  return source.data ? <EditForm community={source.data} /> : <WaitingScreen source={source} />;
}
