import type { HangSummary } from '@stoopside/contract';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { colors, radius, space } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dayAndTimeInline } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { useMyHangs } from '../../hooks/useHangLists';
import { isGoing } from '../../status';

function summarize(upcoming: HangSummary[], now: Date): string {
  const next = upcoming.find(isGoing);
  const invitations = upcoming.filter((hang) => hang.myState === 'invited').length;
  const summary = dotted(
    invitations > 0 && t('board.invitations', { count: invitations }),
    next && t('board.next', { title: next.title, when: dayAndTimeInline(next.startsAt, now) }),
  );
  if (summary) return summary;
  return upcoming.length > 0
    ? t('board.awaiting', { count: upcoming.length })
    : t('board.nothingPlanned');
}

export function MyHangsBanner({ now }: { now: Date }): ReactElement {
  const stack = useStack();
  const upcoming = useMyHangs('upcoming').data;
  return (
    <View style={styles.banner}>
      <Row
        title={t('board.myHangs')}
        detail={upcoming && summarize(upcoming, now)}
        detailColor={colors.textSecondary}
        leading={<CalendarCheck size={22} color={colors.primary} />}
        trailing={<ChevronRight size={20} color={colors.textTertiary} />}
        onPress={() => stack.navigate('MyHangs')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.warmBorder,
    borderRadius: radius.control,
    backgroundColor: colors.warm,
  },
});
