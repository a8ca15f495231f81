import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../core/routes';
import { CommunityForm } from '../components/CommunityForm';
import { useCreateCommunity } from '../hooks/useCommunityActions';

export function CreateCommunityScreen({
  navigation,
}: ScreenProps<'CreateCommunity'>): ReactElement {
  return (
    <CommunityForm
      save={useCreateCommunity()}
      onSaved={({ id }) => navigation.replace('Community', { communityId: id })}
    />
  );
}
