import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { EmptyState, ListView, Screen, ScreenHeader } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { HangCard } from '../../hangs';
import { useHangsTogether } from '../hooks/usePerson';

export function HangsTogetherScreen({ route }: ScreenProps<'HangsTogether'>): ReactElement {
  const { userId, name } = route.params;
  const now = useNow();
  const hangs = useHangsTogether(userId);

  return (
    <Screen header={<ScreenHeader title={t('profile.hangsWith', { name })} />}>
      <ListView
        list={hangs}
        renderItem={(hang) => <HangCard hang={hang} now={now} />}
        empty={
          <EmptyState
            icon={CalendarHeart}
            title={t('crew.noHangsTogether')}
            message={t('profile.hangsWithHint')}
          />
        }
      />
    </Screen>
  );
}
