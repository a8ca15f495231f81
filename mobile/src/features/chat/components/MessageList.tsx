import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@stoopside/contract';
import { isSameDay } from 'date-fns/isSameDay';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { VStack, IconButton } from '../../../components/ui';
import { colors, radius, shadows, space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { dayName } from '../../../utils/time';
import { withUnread } from '../../../utils/words';
import { isSent, keyOf, type TimelineEntry } from '../timeline';
import { SentMessage } from './SentMessage';
import { UnsentMessage } from './UnsentMessage';

interface MessageListProps {
  /** Newest first. */
  timeline: TimelineEntry[];
  isLoadingOlder: boolean;
  onReachOldest: () => void;
  onOpenSender: (userId: string) => void;
  onLongPress: (message: Message) => void;
}

/** Within this distance of the newest message, the list follows new ones. */
const NEAR_NEWEST = 120;
const FOLLOW_NEWEST = { autoscrollToTopThreshold: NEAR_NEWEST };

export function MessageList({
  timeline,
  isLoadingOlder,
  onReachOldest,
  ...handlers
}: MessageListProps): ReactElement {
  const list = useRef<FlashListRef<TimelineEntry>>(null);
  const now = useNow();
  /** The newest `seq` at the moment the reader scrolled away, or null while they are at the end. */
  const [seenSeq, setSeenSeq] = useState<number | null>(null);
  const missedCount =
    seenSeq === null ? 0 : timeline.filter((entry) => isSent(entry) && entry.seq > seenSeq).length;

  const [newest] = timeline;
  const justWrittenId = newest && !isSent(newest) ? newest.clientId : undefined;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0 });
  }, [justWrittenId]);

  function noteScroll(offset: number): void {
    if (offset <= NEAR_NEWEST) setSeenSeq(null);
    else setSeenSeq((seq) => seq ?? timeline.find(isSent)?.seq ?? 0);
  }

  function renderEntry({ item, index }: { item: TimelineEntry; index: number }): ReactElement {
    if (!isSent(item)) return <UnsentMessage unsent={item} />;
    const earlier = timeline[index + 1];
    const continuesDay = earlier && isSent(earlier) && isSameDay(earlier.createdAt, item.createdAt);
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
        aria-label={t('chat.messages')}
        data={timeline}
        keyExtractor={keyOf}
        getItemType={(entry) => (isSent(entry) && !entry.attachment ? 'text' : 'other')}
        renderItem={renderEntry}
        onEndReached={onReachOldest}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.y)}
        ListFooterComponent={
          isLoadingOlder ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : null
        }
        maintainVisibleContentPosition={FOLLOW_NEWEST}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {seenSeq !== null && (
        <View style={styles.jump}>
          <IconButton
            icon={ChevronDown}
            variant="surface"
            label={withUnread(t('chat.jumpToLatest'), missedCount)}
            count={missedCount}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: true })}
          />
        </View>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  jump: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
