/** The board is one list, so that both of its sections scroll and recycle together. */
import type { HangSummary } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, NotLoaded, SectionTitle } from '../../../../components/ui';
import type { PagedList } from '../../../../core/loadable';
import { space } from '../../../../core/theme';
import { t } from '../../../../i18n';

export type BoardRow = HangSummary | { id: string; element: ReactElement };

export function titleRow(title: string): BoardRow {
  const element = (
    <View style={styles.title}>
      <SectionTitle title={title} />
    </View>
  );
  return { id: title, element };
}

function endOfSection(hangs: PagedList<HangSummary>, empty: ReactElement): ReactElement | null {
  if (!hangs.data) return <NotLoaded inline source={hangs} />;
  if (hangs.data.length === 0) return empty;
  if (!hangs.hasMore) return null;
  return (
    <Button
      small
      variant="secondary"
      label={t('common.showMore')}
      busy={hangs.isLoadingMore}
      onPress={hangs.loadMore}
    />
  );
}

export function sectionRows(
  title: string,
  hangs: PagedList<HangSummary>,
  empty: ReactElement,
): BoardRow[] {
  const element = endOfSection(hangs, empty);
  const rows = [titleRow(title), ...(hangs.data ?? [])];
  return element ? [...rows, { id: `end of ${title}`, element }] : rows;
}

const styles = StyleSheet.create({
  title: { paddingTop: space.sm },
});
