import type { Community } from '@stoopside/contract';
import Printer from 'lucide-react-native/icons/printer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button, HStack, IconButton } from '../../../components/ui';
import { t } from '../../../i18n';
import { useInviteNeighbours, useOpenPoster } from '../hooks/useInvites';

export function InviteNeighboursButton({ community }: { community: Community }): ReactElement {
  const invite = useInviteNeighbours(community);
  return (
    <IconButton
      icon={UserPlus}
      variant="secondary"
      label={t('invites.inviteNeighbours')}
      busy={invite.isPending}
      onPress={invite.mutate}
    />
  );
}

/** For a community whose only member is its admin, as right after creating it. */
export function InviteNeighboursPrompt({ community }: { community: Community }): ReactElement {
  const invite = useInviteNeighbours(community);
  const poster = useOpenPoster(community.id);
  return (
    <HStack wrap>
      <Button
        fill
        small
        icon={UserPlus}
        label={t('invites.inviteNeighbours')}
        busy={invite.isPending}
        onPress={invite.mutate}
      />
      <Button
        fill
        small
        variant="secondary"
        icon={Printer}
        label={t('invites.printPoster')}
        busy={poster.isPending}
        onPress={poster.mutate}
      />
    </HStack>
  );
}
