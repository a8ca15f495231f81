import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@stoopside/contract';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, VStack } from '../../../components/ui';
import { colors, radius, shadows, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { dayName } from '../../../utils/time';
import { withUnread } from '../../../utils/words';
import { useMarkRead } from '../hooks/useMarkRead';
import { countsAsUnread, isSent, keyOf, type TimelineEntry } from '../timeline';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';

interface MessageListProps {
  chatId: string;
  /** Newest first. */
  timeline: TimelineEntry[];
  /** Drawn above the oldest message. */
  start: ReactElement;
  onReachOldest: () => void;
  onOpenSender: (userId: string) => void;
  onLongPress: (message: Message) => void;
}

/** Within this distance of the newest message, the list follows new ones. */
const NEAR_NEWEST = 120;
const FOLLOW_NEWEST = { autoscrollToTopThreshold: NEAR_NEWEST };

// On Android an inverted list is turned half a circle, scroll bar and all. FlatList passes this to
// put the bar back on the right; FlashList does not.
const SCROLL_BAR_ON_RIGHT = { isInvertedVirtualizedList: true };

/** With this many messages below it, a message has probably scrolled out of view. */
const MESSAGES_IN_VIEW = 5;

export function MessageList({
  chatId,
  timeline,
  start,
  onReachOldest,
  ...handlers
}: MessageListProps): ReactElement {
  const list = useRef<FlashListRef<TimelineEntry>>(null);
  const now = useNow();
  /** The newest `seq` at the moment the reader scrolled away, or null while they are at the end. */
  const [seenSeq, setSeenSeq] = useState<number | null>(null);
  const received = timeline.filter(isSent).filter(countsAsUnread);
  const missedCount = seenSeq === null ? 0 : received.filter(({ seq }) => seq > seenSeq).length;
  const newestSeen = received[missedCount];
  useMarkRead(chatId, newestSeen?.seq);

  // `scrollToOffset` would be cut short when the list moves to make room for a new message.
  function scrollTo(index: number): void {
    void list.current?.scrollToIndex({ index, viewOffset: -space.sm, animated: true });
  }

  const notSentIndex = timeline.findIndex((entry) => !isSent(entry) && entry.isStopped);
  const [newest] = timeline;
  const justWrittenId = newest && !isSent(newest) ? newest.clientId : undefined;
  useEffect(() => {
    if (justWrittenId) scrollTo(0);
  }, [justWrittenId]);

  function trackScroll(offset: number): void {
    if (offset <= NEAR_NEWEST) setSeenSeq(null);
    else setSeenSeq((seq) => seq ?? timeline.find(isSent)?.seq ?? 0);
  }

  function renderEntry({ item, index }: { item: TimelineEntry; index: number }): ReactElement {
    if (!isSent(item)) return <UnsentMessage unsent={item} />;
    const earlier = timeline.slice(index + 1).find(isSent);
    const continuesDay = earlier && isSameDay(earlier.createdAt, item.createdAt);
    return (
      <SentMessage
        message={item}
        day={continuesDay ? undefined : dayName(item.createdAt, now)}
        {...handlers}
      />
    );
  }

  return (
    <VStack fill>
      <FlashList
        ref={list}
        inverted
        overrideProps={SCROLL_BAR_ON_RIGHT}
        aria-label={t('chat.messages')}
        data={timeline}
        keyExtractor={keyOf}
        getItemType={(entry) => (isSent(entry) && !entry.attachment ? 'text' : 'other')}
        renderItem={renderEntry}
        onEndReached={onReachOldest}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
        ListFooterComponent={start}
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {seenSeq === null && notSentIndex >= MESSAGES_IN_VIEW && (
        <View style={[styles.floating, styles.notSent]}>
          <Button
            small
            variant="tertiaryDanger"
            icon={CircleAlert}
            label={t('chat.notSent')}
            accessibilityLabel={t('chat.showNotSent')}
            onPress={() => scrollTo(notSentIndex)}
          />
        </View>
      )}
      {seenSeq !== null && (
        <View style={[styles.floating, styles.jump]}>
          <IconButton
            icon={ChevronDown}
            variant="surface"
            label={withUnread(t('chat.jumpToLatest'), missedCount)}
            count={missedCount}
            onPress={() => scrollTo(0)}
          />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  floating: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  notSent: { top: space.sm, alignSelf: 'center' },
  jump: { right: space.lg, bottom: space.lg },
});
