import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Screen, ScreenHeader, WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { FindCommunityPrompt, useMyCommunities } from '../../communities';
import { NewHangForm } from '../components/form/NewHangForm';
import { useHang } from '../hooks/useHang';

type Props = ScreenProps<'CreateHang'>;

function NewHang({ route, navigation, earlier }: Props & { earlier?: Hang }): ReactElement {
  const source = useMyCommunities();
  const communities = source.data;
  if (!communities) return <WaitingScreen title={t('hangForm.new')} source={source} />;

  const wantedId = earlier?.communityId ?? route.params?.communityId;
  const firstChoice = communities.find(({ id }) => id === wantedId) ?? communities[0];
  if (!firstChoice) {
    return (
      <Screen header={<ScreenHeader title={t('hangForm.new')} />}>
        <FindCommunityPrompt />
      </Screen>
    );
  }
  return (
    <NewHangForm
      communities={communities}
      firstChoice={firstChoice}
      firstType={route.params?.type ?? 'coffee'}
      earlier={earlier}
      startsWithCrew={route.params?.withCrew ?? false}
      onPosted={(hang) => navigation.replace('Hang', { hangId: hang.id })}
    />
  );
}

function HostAgain({ earlierId, ...props }: Props & { earlierId: string }): ReactElement {
  const source = useHang(earlierId);
  return source.data ? (
    <NewHang {...props} earlier={source.data} />
  ) : (
    <WaitingScreen source={source} />
  );
}

export function CreateHangScreen(props: Props): ReactElement {
  const earlierId = props.route.params?.againFromId;
  return earlierId ? <HostAgain {...props} earlierId={earlierId} /> : <NewHang {...props} />;
}
