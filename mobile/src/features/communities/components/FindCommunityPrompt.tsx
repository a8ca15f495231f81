import Building from 'lucide-react-native/icons/building-complex';
import type { ReactElement } from 'react';
import { Button, EmptyState, VStack } from '../../../components/ui';
import { useOpenTab, useStack } from '../../../core/routes';
import { t } from '../../../i18n';

/** Leads a newcomer to their first community. */
export function FindCommunityPrompt(): ReactElement {
  const stack = useStack();
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={Building}
      title={t('communities.findYours')}
      message={t('communities.findYoursHint')}
      action={{ label: t('communities.findOnMap'), onPress: () => openTab('Map') }}
    >
      <VStack>
        <Button
          small
          variant="link"
          label={t('invites.enter')}
          onPress={() => stack.navigate('EnterInvite')}
        />
        <Button
          small
          variant="link"
          label={t('communities.start')}
          onPress={() => stack.navigate('CreateCommunity')}
        />
      </VStack>
    </EmptyState>
  );
}
