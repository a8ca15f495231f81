import type { Person } from '@stoopside/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useAsk } from '../../../../services';
import { useDecision } from '../../hooks/useHostActions';

interface RemoveButtonProps {
  hangId: string;
  person: Person;
  removal: 'removeGuest' | 'removeWaiting' | 'withdrawInvitation';
}

export function RemoveButton({ hangId, person, removal }: RemoveButtonProps): ReactElement {
  const ask = useAsk();
  const deciding = useDecision(hangId, person.id);
  const name = person.displayName;
  return (
    <IconButton
      icon={X}
      label={t(`hosting.${removal}`, { name })}
      busy={deciding.isPending}
      onPress={() => ask(removal, { name, onYes: () => deciding.mutate('remove') })}
    />
  );
}
