import { useIsFocused } from '@react-navigation/native';
import type { Position } from '@stoopside/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Text } from '../../../components/ui';
import { colors, radius } from '../../../core/theme';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { lastPosition, LocationNotice, useLocation } from '../../location';
import { useFindOwnSpot } from '../hooks/useCommunityActions';

interface SpotFieldProps {
  spot: Position | null;
  radiusM: number;
  isMissing: boolean;
  /** `isChosen` is false for the position that the field starts at by itself. */
  onChange: (spot: Position, how: { isChosen: boolean }) => void;
}

/** Starts at the current position, unless the community has a spot already. */
export function SpotField({ spot, radiusM, isMissing, onChange }: SpotFieldProps): ReactElement {
  const { MapCanvas } = useServices().device;
  const isInView = useIsFocused();
  const isDenied = useLocation((location) => location.access === 'denied');
  const [focus, setFocus] = useState(spot ?? lastPosition() ?? null);
  const finding = useFindOwnSpot();

  function moveToOwnSpot(how: { isChosen: boolean }): void {
    finding.mutate(undefined, {
      onSuccess(position) {
        if (!position) return;
        setFocus(position);
        onChange(position, how);
      },
    });
  }

  function moveToTapped(position: Position): void {
    // A reading that is still on its way must not undo the choice.
    finding.reset();
    onChange(position, { isChosen: true });
  }

  const start = useEffectEvent(() => {
    if (!spot && !isDenied) moveToOwnSpot({ isChosen: false });
  });
  useEffect(() => start(), []);

  return (
    <Field
      label={t('communityForm.spot')}
      error={finding.error?.message ?? (isMissing ? t('communityForm.spotMissing') : undefined)}
    >
      {MapCanvas && (
        <View style={styles.map}>
          <MapCanvas
            isInView={isInView}
            focus={focus}
            spot={spot ? { ...spot, radiusM } : undefined}
            onMapPress={moveToTapped}
          />
        </View>
      )}
      {(MapCanvas ?? spot) && (
        <Text variant="caption" color={colors.textTertiary}>
          {MapCanvas ? t('communityForm.spotHint') : t('communityForm.spotSet')}
        </Text>
      )}
      {isDenied ? (
        <LocationNotice reason={t('location.forSpot')} />
      ) : (
        <Button
          small
          variant="secondary"
          icon={LocateFixed}
          label={t('location.allow')}
          busy={finding.isPending}
          onPress={() => moveToOwnSpot({ isChosen: true })}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.panel, overflow: 'hidden' },
});
