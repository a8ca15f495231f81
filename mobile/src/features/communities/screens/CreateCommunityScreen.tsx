import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../core/routes';
import { CommunityForm } from '../components/CommunityForm';

export function CreateCommunityScreen({
  navigation,
}: ScreenProps<'CreateCommunity'>): ReactElement {
  return (
    <CommunityForm onSaved={({ id }) => navigation.replace('Community', { communityId: id })} />
  );
}
