import type { Profile } from '@stoopside/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Button, HStack, Notice, VStack } from '../../../components/ui';
import { t } from '../../../i18n';
import { useOpenDirectChat } from '../../chat';
import { useAddToCrew } from '../../crew';
import { InviteToHangSheet } from '../../hangs';

export function PersonActions({ person }: { person: Profile }): ReactElement {
  const { can, inCrew } = person;
  const openChat = useOpenDirectChat(person.id);
  const add = useAddToCrew(person);
  const [isInviting, setIsInviting] = useState(false);
  // Inviting someone needs the same connection as adding them.
  const canInvite = can.addToCrew;

  return (
    <VStack gap="sm">
      <HStack wrap>
        <Button
          fill
          small
          icon={MessageCircle}
          label={t('profile.message')}
          disabled={!can.message}
          busy={openChat.isPending}
          onPress={openChat.mutate}
        />
        {canInvite && (
          <Button
            fill
            small
            variant="secondary"
            icon={CalendarPlus}
            label={t('profile.inviteToHang')}
            onPress={() => setIsInviting(true)}
          />
        )}
        {!inCrew && (
          <Button
            fill
            small
            variant="secondary"
            icon={UserPlus}
            label={t('crew.addToCrew')}
            disabled={!can.addToCrew}
            busy={add.isPending}
            onPress={add.mutate}
          />
        )}
      </HStack>
      {!can.message && <Notice message={t('profile.notConnected')} />}
      {can.message && !can.addToCrew && !inCrew && <Notice message={t('profile.messageOnly')} />}
      {isInviting && <InviteToHangSheet person={person} onClose={() => setIsInviting(false)} />}
    </VStack>
  );
}
