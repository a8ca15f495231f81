import { MAX_INVITEES_AT_ONCE, type Person } from '@stoopside/contract';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import {
  Avatar,
  Button,
  ChoiceRow,
  EmptyState,
  ListView,
  Notice,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { isAmong } from '../../../utils/lists';
import { useConnections } from '../hooks/useCrew';

interface InvitePickerProps {
  /** Leaves out the people who cannot be invited to this hang. */
  hangId?: string;
  initiallyChosen?: Person[];
  busy?: boolean;
  problem?: string;
  onConfirm: (people: Person[]) => void;
  onClose: () => void;
}

/** Everyone the host is connected to, Crew first. */
export function InvitePicker({
  hangId,
  initiallyChosen = [],
  busy,
  problem,
  onConfirm,
  onClose,
}: InvitePickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(initiallyChosen);
  const people = useConnections(hangId, search);
  const isTooMany = chosen.length > MAX_INVITEES_AT_ONCE;
  const warning = isTooMany ? t('crew.tooManyChosen', { count: MAX_INVITEES_AT_ONCE }) : problem;

  function toggle(person: Person): void {
    setChosen(
      isAmong(person, chosen) ? chosen.filter(({ id }) => id !== person.id) : [...chosen, person],
    );
  }

  const footer = (
    <>
      {warning !== undefined && <Notice tone="danger" message={warning} />}
      <Button
        label={
          chosen.length > 0 ? t('crew.inviteCount', { count: chosen.length }) : t('common.done')
        }
        disabled={isTooMany}
        busy={busy}
        onPress={() => onConfirm(chosen)}
      />
    </>
  );

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen header={<ScreenHeader title={t('crew.invite')} onBack={onClose} />} footer={footer}>
        <ListView
          grouped
          list={people}
          header={
            <SearchField label={t('crew.searchPeople')} value={search} onChange={setSearch} />
          }
          empty={
            <EmptyState
              icon={Users}
              title={search ? t('crew.noMatch') : t('crew.nobodyToInvite')}
              message={t('crew.whoCanBeInvited')}
            />
          }
          renderItem={(person) => (
            <ChoiceRow
              role="checkbox"
              title={person.displayName}
              detail={person.inCrew ? t('crew.inYourCrew') : undefined}
              detailColor={colors.primary}
              leading={<Avatar person={person} />}
              checked={isAmong(person, chosen)}
              onPress={() => toggle(person)}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}
