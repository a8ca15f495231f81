import { HANG_TYPES, type HangType } from '@stoopside/contract';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  VStack,
  EmptyState,
  IconButton,
  ListView,
  Notice,
  Screen,
  Segments,
  TabHeader,
} from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { keys, useNow, useRefresh } from '../../../services';
import { withoutRepeats } from '../../../utils/lists';
import { FindCommunityPrompt, useFirstCommunity } from '../../communities';
import { LocationNotice, useLocation } from '../../location';
import { UpdatesBell } from '../../updates';
import { sectionRows, titleRow } from '../components/lists/boardRows';
import { HangCard } from '../components/lists/HangCard';
import { MyHangsBanner } from '../components/lists/MyHangsBanner';
import { useMyBoard, useNearbyBoard } from '../hooks/useHangLists';

const FILTERS = ['all', ...HANG_TYPES] as const;

function NoOpenHangs({ type }: { type?: HangType }): ReactElement {
  const stack = useStack();
  const isNewcomer = useFirstCommunity() === null;
  if (isNewcomer) return <FindCommunityPrompt />;

  const start = { label: t('board.start'), onPress: () => stack.navigate('CreateHang', { type }) };
  return (
    <EmptyState
      icon={Coffee}
      title={t('board.empty')}
      message={t('board.emptyHint')}
      action={start}
    />
  );
}

export function ActivityScreen(): ReactElement {
  const refetch = useRefresh(keys.hangLists);
  const stack = useStack();
  const now = useNow();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const type = filter === 'all' ? undefined : filter;
  const mine = useMyBoard(type);
  const nearby = useNearbyBoard(type);
  const isLocationUndecided = useLocation((location) => location.access === 'undecided');

  const rows = sectionRows(t('board.myCommunities'), mine, <NoOpenHangs type={type} />);
  if (nearby) {
    rows.push(
      ...sectionRows(t('board.nearby'), nearby, <Notice message={t('board.nothingNearby')} />),
    );
  }
  if (isLocationUndecided) {
    rows.push(titleRow(t('board.nearby')), {
      id: 'location',
      element: <LocationNotice reason={t('location.forNearby')} />,
    });
  }

  const header = (
    <TabHeader title={t('tabs.Activity')}>
      <UpdatesBell />
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('hangForm.new')}
        onPress={() => stack.navigate('CreateHang')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ListView
        list={{ ...(nearby ?? mine), data: withoutRepeats(rows), refetch }}
        kindOf={(row) => ('element' in row ? row.id : 'card')}
        renderItem={(row) => ('element' in row ? row.element : <HangCard hang={row} now={now} />)}
        header={
          <VStack gap="sm">
            <MyHangsBanner now={now} />
            <Segments
              options={FILTERS}
              value={filter}
              labelOf={(option) => t(`hangs.types.${option}`)}
              onChange={setFilter}
            />
          </VStack>
        }
      />
    </Screen>
  );
}
