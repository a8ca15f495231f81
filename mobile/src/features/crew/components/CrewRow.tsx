import type { CrewMember } from '@stoopside/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  HStack,
  IconButton,
  PersonRow,
  Tappable,
  Text,
  VStack,
} from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { colors, space, TOUCH_TARGET } from '../../../core/theme';
import { t } from '../../../i18n';
import { dayAndTimeInline } from '../../../utils/time';
import { useOpenDirectChat } from '../../chat';
import { describeTimeTogether } from '../timeTogether';

interface CrewRowProps {
  member: CrewMember;
  now: Date;
}

/** Opens the hang that they are hosting, or else the hangs that you had together. */
function HangsLink({ member, now }: CrewRowProps): ReactElement {
  const stack = useStack();
  const { hosting } = member;
  const color = hosting ? colors.primary : colors.textSecondary;
  const label = hosting
    ? t([`crew.hosting.${hosting.type}`, 'crew.hosting.other'], {
        when: dayAndTimeInline(hosting.startsAt, now),
      })
    : describeTimeTogether(member, now);

  function open(): void {
    if (hosting) stack.navigate('Hang', { hangId: hosting.id });
    else stack.navigate('HangsTogether', { userId: member.id, name: member.displayName });
  }

  return (
    <Tappable onPress={open} style={styles.link}>
      <HStack gap="xs">
        <Text variant="caption" color={color}>
          {label}
        </Text>
        <ChevronRight size={14} color={color} />
      </HStack>
    </Tappable>
  );
}

export function CrewRow({ member, now }: CrewRowProps): ReactElement {
  const stack = useStack();
  const openChat = useOpenDirectChat(member.id);
  const messageButton = (
    <IconButton
      icon={MessageCircle}
      variant="secondary"
      label={t('crew.messageName', { name: member.displayName })}
      busy={openChat.isPending}
      onPress={openChat.mutate}
    />
  );

  function openProfile(): void {
    stack.navigate('Person', { userId: member.id });
  }

  if (!member.hosting && member.hangsTogether === 0) {
    return (
      <PersonRow person={member} detail={t('crew.noHangsTogether')}>
        {messageButton}
      </PersonRow>
    );
  }
  return (
    <HStack gap="md">
      <Tappable aria-hidden hitSlop={space.md} onPress={openProfile}>
        <Avatar person={member} />
      </Tappable>
      <VStack fill>
        <Tappable onPress={openProfile} style={styles.name}>
          <Text variant="label">{member.displayName}</Text>
        </Tappable>
        <HangsLink member={member} now={now} />
      </VStack>
      {messageButton}
    </HStack>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: TOUCH_TARGET, justifyContent: 'flex-end', paddingTop: space.sm },
  link: { minHeight: TOUCH_TARGET, paddingTop: space.xs, paddingBottom: space.sm },
});
