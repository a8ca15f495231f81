import type { HangPeriod } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { Screen, ScreenHeader } from '../../../components/ui';
import { t } from '../../../i18n';
import { HangsByPeriod } from '../components/lists/HangsByPeriod';
import { useMyHangs } from '../hooks/useHangLists';

export function MyHangsScreen(): ReactElement {
  const [period, setPeriod] = useState<HangPeriod>('upcoming');
  return (
    <Screen header={<ScreenHeader title={t('board.myHangs')} />}>
      <HangsByPeriod hangs={useMyHangs(period)} period={period} onPeriodChange={setPeriod} />
    </Screen>
  );
}
