import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedList } from '../../core/loadable';
import { colors, space } from '../../core/theme';
import { t } from '../../i18n';
import { GroupSlice } from './Group';
import { VStack } from './Layout';
import { NotLoaded } from './NotLoaded';
import { usePullToRefresh } from './usePullToRefresh';

interface ListViewProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement | null;
  /** Rows of one white card, in place of a card each. */
  grouped?: boolean;
  /** Where items differ in shape, so that each is recycled only into its like. */
  kindOf?: (item: Item) => string;
  empty?: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

// FlashList would hold the top row in place, which hides a new one that arrives above it.
const SHOW_NEW_ROWS = { disabled: true };

/** A list with its skeleton, empty and failed states, paging and pull to refresh. */
export function ListView<Item extends { id: string }>({
  list,
  renderItem,
  grouped,
  kindOf,
  empty,
  header,
  footer,
}: ListViewProps<Item>): ReactElement {
  const items = list.data ?? [];

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    if (!grouped) return <View style={styles.card}>{renderItem(item)}</View>;
    return (
      <GroupSlice isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </GroupSlice>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={kindOf}
      renderItem={renderRow}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={list.data ? empty : <NotLoaded inline source={list} />}
      ListFooterComponent={
        <VStack gap="md" style={styles.footer}>
          {list.isLoadingMore && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {footer}
        </VStack>
      }
      onEndReached={list.loadMore}
      refreshControl={usePullToRefresh(list.refetch)}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
  card: { paddingBottom: space.sm },
  header: { paddingBottom: space.sm },
  footer: { paddingVertical: space.lg },
});
