import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { CommunityForm } from '../components/CommunityForm';
import { useCommunity } from '../hooks/useCommunities';

export function EditCommunityScreen({
  route,
  navigation,
}: ScreenProps<'EditCommunity'>): ReactElement {
  const source = useCommunity(route.params.communityId);
  if (!source.data) return <WaitingScreen source={source} />;
  return <CommunityForm community={source.data} onSaved={() => navigation.goBack()} />;
}
