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
import { useAsk } from '../../../services';
import { isAmong } from '../../../utils/lists';
import { useConnections } from '../hooks/useCrew';

interface InvitePickerProps {
  /** Leaves out the people who cannot be invited to this hang. */
  hangId?: string;
  /** Leaves out the people who cannot be invited to a new hang in this community. */
  communityId?: string;
  initiallyChosen?: Person[];
  busy?: boolean;
  problem?: string;
  onConfirm: (people: Person[]) => void;
  onClose: () => void;
}

/** Everyone the host is connected to, Crew first. */
export function InvitePicker({
  hangId,
  communityId,
  initiallyChosen = [],
  busy,
  problem,
  onConfirm,
  onClose,
}: InvitePickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState(initiallyChosen);
  const people = useConnections({ hangId, communityId, search });
  const ask = useAsk();
  const isTooMany = chosen.length > MAX_INVITEES_AT_ONCE;
  const warning = isTooMany ? t('crew.tooManyChosen', { count: MAX_INVITEES_AT_ONCE }) : problem;

  function toggle(person: Person): void {
    setChosen(
      isAmong(person, chosen) ? chosen.filter(({ id }) => id !== person.id) : [...chosen, person],
    );
  }

  function goBack(): void {
    const isUnchanged =
      chosen.length === initiallyChosen.length &&
      chosen.every((person) => isAmong(person, initiallyChosen));
    if (isUnchanged) onClose();
    else ask('discard', { onYes: onClose });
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
      onRequestClose={goBack}
    >
      <Screen header={<ScreenHeader title={t('crew.invite')} onBack={goBack} />} footer={footer}>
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
