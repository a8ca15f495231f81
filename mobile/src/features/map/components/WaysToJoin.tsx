import { metersBetween, type Community, type JoinInput } from '@stoopside/contract';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactElement } from 'react';
import { Button, VStack, Notice, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { LocationFailure } from '../../../services/device/location';
import { ignoreFailure } from '../../../utils/promises';
import { LocationNotice, refreshPosition, useLocation } from '../../location';
import { useJoin } from '../hooks/useJoin';

/** How far rounding can have moved the position that the app holds. */
const ROUNDING_SLACK_M = 80;

interface WaysToJoinProps {
  community: Community;
  onJoined: () => void;
  onEnterLink: () => void;
}

function JoinFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { device } = useServices();
  const needsSettings = error instanceof LocationFailure && error.reason === 'approximate';
  const action = needsSettings
    ? { label: t('common.openSettings'), onPress: () => void device.openSettings() }
    : { label: t('common.retry'), onPress: onRetry };
  return (
    <Notice
      tone="danger"
      message={error.message}
      action={{ ...action, variant: 'tertiaryDanger' }}
    />
  );
}

export function WaysToJoin({ community, onJoined, onEnterLink }: WaysToJoinProps): ReactElement {
  const { access, position } = useLocation();
  const join = useJoin(community);
  const wasRemoved = community.myStatus === 'removed';
  const isOpen = community.joinPolicy === 'open' && !wasRemoved;
  const isAtPlace =
    position !== undefined &&
    metersBetween(position, community) <= community.radiusM + ROUNDING_SLACK_M;
  const leadsWithPlace = isAtPlace && !isOpen && !wasRemoved;

  useEffect(() => {
    if (access === 'granted') ignoreFailure(refreshPosition());
  }, [access]);

  function joinVia(via: JoinInput['via']): void {
    // A reading can be slow. This callback is dropped if the sheet has been closed by then.
    join.mutate(via, { onSuccess: (hasJoined) => hasJoined && onJoined() });
  }

  const joinAtPlace = (
    <Button
      variant={leadsWithPlace ? 'primary' : 'link'}
      icon={MapPin}
      label={t('map.joinAtPlace')}
      disabled={access === 'denied'}
      busy={join.isPending && join.variables === 'place'}
      onPress={() => joinVia('place')}
    />
  );

  return (
    <VStack gap="sm">
      <Text variant="small" color={colors.textSecondary}>
        {wasRemoved
          ? t('map.removedReason')
          : t(`map.reasons.${isOpen ? 'open' : 'link_or_place'}`)}
      </Text>
      {join.isError && <JoinFailure error={join.error} onRetry={() => joinVia(join.variables)} />}
      {leadsWithPlace && joinAtPlace}
      {isOpen ? (
        <Button
          label={t('map.join')}
          busy={join.isPending && join.variables === 'map'}
          onPress={() => joinVia('map')}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Link}
          label={t('map.joinWithLink')}
          onPress={onEnterLink}
        />
      )}
      {!leadsWithPlace && !wasRemoved && joinAtPlace}
      {access === 'denied' && !wasRemoved && <LocationNotice reason={t('location.forPlaceJoin')} />}
    </VStack>
  );
}
