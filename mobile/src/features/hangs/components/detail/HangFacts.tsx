import { HANG_LIFETIME_MS, type Hang } from '@stoopside/contract';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VStack, Group, IconButton, HStack, Tappable, Text } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { colors, space, TOUCH_TARGET } from '../../../../core/theme';
import { showFailure } from '../../../../core/toasts';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import { dayAndTime } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { describeAudience, isOver } from '../../wording';

interface FactProps {
  icon: LucideIcon;
  text: string;
  quiet?: boolean;
  children?: ReactNode;
}

function Fact({ icon: Icon, text, quiet, children }: FactProps): ReactElement {
  return (
    <HStack gap="md">
      <Icon size={18} color={colors.textTertiary} />
      <Text
        selectable={!children}
        variant={quiet ? 'caption' : 'body'}
        color={quiet ? colors.textTertiary : colors.text}
        style={styles.factText}
      >
        {text}
      </Text>
      {children}
    </HStack>
  );
}

export function HangFacts({ hang, now }: { hang: Hang; now: Date }): ReactElement {
  const { device } = useServices();
  const stack = useStack();
  const { chatId, community, fileCount, note, placeText } = hang;
  const isAhead = !isOver(hang);

  function addToCalendar(): void {
    const startsAt = new Date(hang.startsAt);
    const endsAt = new Date(startsAt.getTime() + HANG_LIFETIME_MS);
    const place = dotted(placeText, community?.name);
    device.addToCalendar({ title: hang.title, startsAt, endsAt, place, note }).catch(showFailure);
  }

  return (
    <Group>
      <VStack style={styles.facts}>
        <Fact icon={Clock} text={dayAndTime(hang.startsAt, now)}>
          {isAhead && hang.myState === 'joined' && (
            <IconButton
              icon={CalendarPlus}
              variant="link"
              label={t('hangs.addToCalendar')}
              onPress={addToCalendar}
            />
          )}
        </Fact>
        {placeText !== null && <Fact icon={MapPin} text={placeText} />}
        {note !== null && <Fact icon={MessageSquareText} text={note} />}
        {chatId !== null && (
          <Tappable onPress={() => stack.navigate('ChatFiles', { chatId })} style={styles.link}>
            <Fact
              icon={Paperclip}
              text={fileCount ? t('hangs.files', { count: fileCount }) : t('files.title')}
            >
              <ChevronRight size={18} color={colors.textTertiary} />
            </Fact>
          </Tappable>
        )}
        {isAhead && community && (
          <Fact quiet icon={Eye} text={describeAudience(community.name, hang.showNearby)} />
        )}
        {isAhead && !community && <Fact quiet icon={Lock} text={t('hangs.placeHidden')} />}
      </VStack>
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: { paddingVertical: 6 },
  factText: { flex: 1, paddingVertical: 6 },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingRight: space.md },
});
