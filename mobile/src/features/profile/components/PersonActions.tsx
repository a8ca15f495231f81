import type { Profile } from '@stoopside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button, VStack, HStack, Notice } from '../../../components/ui';
import { t } from '../../../i18n';
import { useOpenDirectChat } from '../../chat';
import { useAddToCrew, useRemoveFromCrew } from '../../crew';

export function PersonActions({ person }: { person: Profile }): ReactElement {
  const { can, inCrew } = person;
  const openChat = useOpenDirectChat(person.id);
  const add = useAddToCrew(person);
  const remove = useRemoveFromCrew(person);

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
        {inCrew ? (
          <Button
            fill
            small
            variant="neutral"
            label={t('crew.remove')}
            busy={remove.isPending}
            onPress={remove.mutate}
          />
        ) : (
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
      {can.message && !can.addToCrew && !inCrew && <Notice message={t('profile.onlyAsked')} />}
    </VStack>
  );
}
