import { StackActions } from '@react-navigation/native';
import { HANG_LIFETIME_MS, type Hang } from '@stoopside/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Group, IconButton, VStack } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { showFailure } from '../../../../core/toasts';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import { shortDate } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { audienceOf, describeAudience } from '../../audience';
import { hasTimesOnOffer, isGoing, isOver } from '../../status';
import { describeWhen } from '../../wording';
import { Fact, FactCaption, FactLink } from './Fact';

interface HangFactsProps {
  hang: Hang;
  now: Date;
}

function AddToCalendarButton({ hang }: { hang: Hang }): ReactElement {
  const { device } = useServices();

  function add(): void {
    const { title, note } = hang;
    const startsAt = new Date(hang.startsAt);
    const endsAt = new Date(startsAt.getTime() + HANG_LIFETIME_MS);
    const place = dotted(hang.placeText, hang.community?.name);
    device.addToCalendar({ title, startsAt, endsAt, place, note }).catch(showFailure);
  }

  return (
    <IconButton icon={CalendarPlus} variant="link" label={t('hangs.addToCalendar')} onPress={add} />
  );
}

function RelatedLinks({ hang, now }: HangFactsProps): ReactElement {
  const stack = useStack();
  const { chatId, earlierChat, nextHangId } = hang;
  const fileCount = hang.fileCount ?? 0;
  return (
    <>
      {chatId !== null && fileCount > 0 && (
        <FactLink
          icon={Paperclip}
          text={t('hangs.files', { count: fileCount })}
          onPress={() => stack.navigate('ChatFiles', { chatId })}
        />
      )}
      {earlierChat && (
        <FactLink
          icon={MessagesSquare}
          text={t('hangs.earlierChat', { date: shortDate(earlierChat.startsAt, now) })}
          onPress={() => stack.navigate('Chat', { chatId: earlierChat.chatId })}
        />
      )}
      {nextHangId !== null && (
        <FactLink
          icon={Repeat}
          text={t('hangs.nextHang')}
          onPress={() => stack.dispatch(StackActions.push('Hang', { hangId: nextHangId }))}
        />
      )}
    </>
  );
}

function WhoSeesIt({ hang }: { hang: Hang }): ReactElement | null {
  const { community } = hang;
  if (hang.inviteOnly) return <FactCaption icon={Lock} text={t('hangs.visibleTo.invited')} />;
  if (community) {
    return <FactCaption icon={Eye} text={describeAudience(audienceOf(hang), community.name)} />;
  }
  return hang.showNearby ? <FactCaption icon={Eye} text={t('hangs.guestsVisibleNearby')} /> : null;
}

export function HangFacts({ hang, now }: HangFactsProps): ReactElement {
  const isUpcoming = !isOver(hang);
  return (
    <Group>
      <VStack style={styles.facts}>
        {!hasTimesOnOffer(hang) && (
          <Fact icon={Clock} text={describeWhen(hang, now)}>
            {isGoing(hang) && <AddToCalendarButton hang={hang} />}
          </Fact>
        )}
        {hang.placeText !== null && <Fact icon={MapPin} text={hang.placeText} />}
        {isUpcoming && hang.placeHidden && <Fact icon={MapPin} text={t('hangs.placeHidden')} />}
        {hang.note !== null && <Fact icon={MessageSquareText} text={hang.note} />}
        <RelatedLinks hang={hang} now={now} />
        {isUpcoming && <WhoSeesIt hang={hang} />}
      </VStack>
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: 6 },
});
