import type { HangPeriod } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { useCommunityHangs } from '../../hooks/useHangLists';
import { HangsByPeriod } from './HangsByPeriod';

export function CommunityHangs({ communityId }: { communityId: string }): ReactElement {
  const [period, setPeriod] = useState<HangPeriod>('upcoming');
  const hangs = useCommunityHangs(communityId, period);
  return (
    <HangsByPeriod
      hangs={hangs}
      period={period}
      onPeriodChange={setPeriod}
      communityId={communityId}
    />
  );
}
