import type { Chat } from '@stoopside/contract';
import { format } from 'date-fns/format';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconTile, Text } from '../../../components/ui';
import { hangIcon, placeIcon, radius, tones } from '../../../core/theme';

/** The most that fits in the tile. */
const MAX_FONT_SCALE = 1.2;

/** Each week of a weekly hang has a chat of the same name, so the date tells them apart. */
function HangDate({ hang }: { hang: NonNullable<Chat['hang']> }): ReactElement {
  const { ink, tint } = tones[hangIcon(hang.type).tone];
  return (
    <View style={[styles.tile, { backgroundColor: tint }]}>
      <Text variant="row" color={ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(hang.startsAt, 'd')}
      </Text>
      <Text variant="tab" color={ink} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(hang.startsAt, 'MMM')}
      </Text>
    </View>
  );
}

export function ChatIcon({ chat }: { chat: Chat }): ReactElement {
  if (chat.unavailable) return <IconTile icon={EyeOff} tone="neutral" round />;
  if (chat.hang) return <HangDate hang={chat.hang} />;
  if (chat.community) return <IconTile {...placeIcon(chat.community.placeType)} />;
  if (chat.person) return <Avatar person={chat.person} />;
  // A kind of chat that is newer than this app.
  return <IconTile icon={MessageCircle} tone="neutral" />;
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
