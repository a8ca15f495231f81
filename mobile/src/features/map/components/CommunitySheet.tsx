import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, Sheet } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { CommunityHeading } from '../../communities';
import { WaysToJoin } from './WaysToJoin';

export function CommunitySheet({
  community,
  onClose,
}: {
  community: Community;
  onClose: () => void;
}): ReactElement {
  const stack = useStack();

  function enter(): void {
    onClose();
    stack.navigate('Community', { communityId: community.id });
  }

  function enterLink(): void {
    onClose();
    stack.navigate('EnterInvite');
  }

  return (
    <Sheet onClose={onClose}>
      <CommunityHeading community={community} />
      {community.myRole ? (
        <Button label={t('communities.open')} onPress={enter} />
      ) : (
        <WaysToJoin community={community} onJoined={enter} onEnterLink={enterLink} />
      )}
    </Sheet>
  );
}
