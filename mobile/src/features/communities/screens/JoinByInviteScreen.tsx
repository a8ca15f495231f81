import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactElement } from 'react';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
  WaitingScreen,
} from '../../../components/ui';
import { hasCode } from '../../../core/errors';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { CommunityHeading } from '../components/CommunityHeading';
import { useInvitePreview, useRedeemInvite } from '../hooks/useInvites';

/** Shows the community behind a link, and asks before joining it. A member goes straight in. */
export function JoinByInviteScreen({
  route,
  navigation,
}: ScreenProps<'JoinByInvite'>): ReactElement {
  const source = useInvitePreview(route.params.code);
  const redeem = useRedeemInvite(route.params.code);
  const community = source.data;
  const header = <ScreenHeader title={t('invites.invitation')} />;
  const joined = redeem.data ?? community;
  const joinedId = joined?.myRole ? joined.id : undefined;

  useEffect(() => {
    if (joinedId) navigation.replace('Community', { communityId: joinedId });
  }, [navigation, joinedId]);

  function join(): void {
    // The link may have been revoked or used up since it was opened.
    redeem.mutate(undefined, { onError: () => void source.refetch() });
  }

  if (source.error && hasCode(source.error, 'invite_invalid')) {
    const tryAnother = {
      label: t('invites.enterAnother'),
      onPress: () => navigation.replace('EnterInvite'),
    };
    return (
      <Screen header={header}>
        <EmptyState
          icon={Unlink}
          title={source.error.message}
          message={t('invites.invalidHint')}
          action={tryAnother}
        />
      </Screen>
    );
  }
  if (!community) return <WaitingScreen title={t('invites.invitation')} source={source} />;

  const footer = (
    <>
      <Button label={t('map.join')} busy={redeem.isPending} onPress={join} />
      <Button
        small
        variant="tertiary"
        label={t('common.notNow')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen white header={header} footer={footer}>
      <ScrollBody gutter="xl">
        <CommunityHeading community={community} />
        <Notice tone="warm" message={t('invites.whatJoiningMeans')} />
      </ScrollBody>
    </Screen>
  );
}
