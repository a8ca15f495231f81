import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen, ScreenHeader, ScrollBody } from '../../../../components/ui';
import { useOpenTab, useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';

/** A shared link can reach someone who is not in the hang's community yet. */
export function HangNotFound({ title }: { title: string }): ReactElement {
  const stack = useStack();
  const openTab = useOpenTab();
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollBody>
        <EmptyState
          icon={EyeOff}
          title={title}
          message={t('hangs.howToGetIn')}
          action={{ label: t('communities.findOnMap'), onPress: () => openTab('Map') }}
        >
          <Button
            small
            variant="link"
            label={t('invites.enter')}
            onPress={() => stack.navigate('EnterInvite')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
