import type { Community } from '@stoopside/contract';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Screen, ScrollBody, TabHeader } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useLocation } from '../../location';
import { CommunitySheet } from '../components/CommunitySheet';
import { NearestList } from '../components/NearestList';
import { PinMap } from '../components/PinMap';
import { VisibilitySwitch } from '../components/VisibilitySwitch';

/** A build with no map has only the list, which also serves people who use a screen reader. */
export function MapScreen(): ReactElement {
  const { MapCanvas } = useServices().device;
  const stack = useStack();
  const hasLocation = useLocation((location) => location.access === 'granted');
  const [prefersList, setPrefersList] = useState(false);
  const [chosen, setChosen] = useState<Community | null>(null);
  const showsList = hasLocation && prefersList;

  const header = (
    <TabHeader title={t('tabs.Map')}>
      {MapCanvas && hasLocation && (
        <IconButton
          icon={showsList ? MapIcon : List}
          variant="surface"
          label={showsList ? t('map.showMap') : t('map.showList')}
          onPress={() => setPrefersList(!showsList)}
        />
      )}
      <IconButton
        icon={Plus}
        variant="primary"
        label={t('communityForm.new')}
        onPress={() => stack.navigate('CreateCommunity')}
      />
    </TabHeader>
  );

  function renderCommunities(): ReactElement {
    if (MapCanvas && !showsList) return <PinMap MapCanvas={MapCanvas} onChoose={setChosen} />;
    if (hasLocation) return <NearestList onChoose={setChosen} />;
    return (
      <ScrollBody>
        <EmptyState
          icon={MapIcon}
          title={t('map.listNeedsLocation')}
          message={t('map.listNeedsLocationHint')}
          action={{ label: t('invites.enter'), onPress: () => stack.navigate('EnterInvite') }}
        />
      </ScrollBody>
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.controls}>
        <VisibilitySwitch />
      </View>
      {renderCommunities()}
      {chosen && <CommunitySheet community={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
