import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Screen, ScreenHeader, WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { FindCommunityPrompt, useMyCommunities } from '../../communities';
import { HostAgainForm } from '../components/form/HostAgainForm';
import { NewHangForm } from '../components/form/NewHangForm';
import { newHangValues } from '../formValues';

export function CreateHangScreen({ route, navigation }: ScreenProps<'CreateHang'>): ReactElement {
  const { communityId, type = 'coffee', againFromId, withCrew, invitee } = route.params ?? {};
  const source = useMyCommunities();
  const communities = source.data;
  if (!communities) return <WaitingScreen title={t('hangForm.new')} source={source} />;

  const [firstCommunity] = communities;
  if (!firstCommunity) {
    return (
      <Screen header={<ScreenHeader title={t('hangForm.new')} />}>
        <FindCommunityPrompt />
      </Screen>
    );
  }

  function openPosted(hang: Hang): void {
    navigation.replace('Hang', { hangId: hang.id, justPosted: true });
  }

  if (againFromId) {
    return (
      <HostAgainForm earlierId={againFromId} communities={communities} onPosted={openPosted} />
    );
  }
  return (
    <NewHangForm
      communities={communities}
      initialValues={{
        ...newHangValues(communityId ?? firstCommunity.id, type),
        audience: withCrew ? 'invited' : null,
        invitees: invitee ? [invitee] : [],
      }}
      inviteesFirst={Boolean(withCrew ?? invitee)}
      onPosted={openPosted}
    />
  );
}
