import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { t } from '../../../i18n';
import { useRemoveFromCrew } from '../../crew';

export function RemoveFromCrewButton({ person }: { person: Person }): ReactElement {
  const remove = useRemoveFromCrew(person);
  return (
    <Button
      small
      variant="tertiary"
      label={t('crew.remove')}
      busy={remove.isPending}
      onPress={remove.mutate}
    />
  );
}
