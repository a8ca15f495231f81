import type { Person } from '@stoopside/contract';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  IconButton,
  ListView,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useBlockedPeople, useUnblock } from '../hooks/useBlocking';

function BlockedRow({ person }: { person: Person }): ReactElement {
  const stack = useStack();
  const ask = useAsk();
  const unblock = useUnblock(person.id);
  const name = person.displayName;

  return (
    <Row title={name} leading={<Avatar person={person} />}>
      <IconButton
        icon={Flag}
        label={t('safety.reportName', { name })}
        onPress={() => stack.navigate('Report', { targetUserId: person.id })}
      />
      <Button
        small
        variant="secondary"
        label={t('safety.unblock')}
        accessibilityLabel={t('safety.unblockName', { name })}
        busy={unblock.isPending}
        onPress={() => ask('unblock', { name, onYes: unblock.mutate })}
      />
    </Row>
  );
}

export function BlockedPeopleScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title={t('safety.blockedPeople')} />}>
      <ListView
        grouped
        list={useBlockedPeople()}
        renderItem={(person) => <BlockedRow key={person.id} person={person} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.noneBlocked')}
            message={t('safety.noneBlockedHint')}
          />
        }
      />
    </Screen>
  );
}
