import type { CrewMember } from '@stoopside/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { IconButton, PersonRow } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { dayAndTimeInline } from '../../../utils/time';
import { useOpenDirectChat } from '../../chat';
import { describeTimeTogether } from '../timeTogether';

export function CrewRow({ member, now }: { member: CrewMember; now: Date }): ReactElement {
  const openChat = useOpenDirectChat(member.id);
  const { hosting } = member;
  const detail = hosting
    ? t(`crew.hosting.${hosting.type}`, { when: dayAndTimeInline(hosting.startsAt, now) })
    : describeTimeTogether(member, now);

  return (
    <PersonRow person={member} detail={detail} detailColor={hosting ? colors.primary : undefined}>
      <IconButton
        icon={MessageCircle}
        variant="secondary"
        label={t('crew.messageName', { name: member.displayName })}
        busy={openChat.isPending}
        onPress={openChat.mutate}
      />
    </PersonRow>
  );
}
