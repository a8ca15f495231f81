import type { HangPeriod, HangSummary } from '@stoopside/contract';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { Chips, EmptyState, ListView } from '../../../../components/ui';
import type { PagedList } from '../../../../core/loadable';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useNow } from '../../../../services';
import { HangCard } from './HangCard';

const PERIODS: HangPeriod[] = ['upcoming', 'past'];

interface HangsByPeriodProps {
  hangs: PagedList<HangSummary>;
  period: HangPeriod;
  onPeriodChange: (period: HangPeriod) => void;
  /** Where a hang started from the empty state is posted. */
  communityId?: string;
}

export function HangsByPeriod({
  hangs,
  period,
  onPeriodChange,
  communityId,
}: HangsByPeriodProps): ReactElement {
  const stack = useStack();
  const now = useNow();
  const start = {
    label: t('board.start'),
    onPress: () => stack.navigate('CreateHang', { communityId }),
  };

  return (
    <ListView
      list={hangs}
      header={
        <Chips
          options={PERIODS}
          value={period}
          labelOf={(option) => t(`board.periods.${option}`)}
          onChange={onPeriodChange}
        />
      }
      renderItem={(hang) => <HangCard hang={hang} now={now} detailed />}
      empty={
        <EmptyState
          icon={CalendarHeart}
          title={t(`board.none.${period}`)}
          message={t('board.emptyHint')}
          action={start}
        />
      }
    />
  );
}
