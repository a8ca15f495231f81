import type { HangPeriod, HangSummary } from '@stoopside/contract';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { Chips, EmptyState, ListView } from '../../../../components/ui';
import type { PagedList } from '../../../../core/loadable';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useDoubleTapGuard, useNow } from '../../../../services';
import { AvailabilityChoice } from '../AvailabilityChoice';
import { InvitationAnswers } from '../InvitationAnswers';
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
  const guard = useDoubleTapGuard();
  const start = {
    label: t('board.start'),
    onPress: () => stack.navigate('CreateHang', { communityId }),
  };

  /** The keys stop a recycled card from showing another hang's answer as under way. */
  function answersFor(hang: HangSummary): ReactElement | null {
    if (hang.can.accept) return <InvitationAnswers key={hang.id} hang={hang} guard={guard} small />;
    if (hang.can.setAvailability) return <AvailabilityChoice key={hang.id} hang={hang} now={now} />;
    return null;
  }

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
      renderItem={(hang) => (
        <HangCard hang={hang} now={now} showsPlace>
          {answersFor(hang)}
        </HangCard>
      )}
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
