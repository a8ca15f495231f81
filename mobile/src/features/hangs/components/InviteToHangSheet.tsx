import type { HangSummary, Person } from '@stoopside/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { LinkRow, NotLoaded, Sheet, VStack } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { hangIcon } from '../../../core/theme';
import { showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { useInvite } from '../hooks/useHostActions';
import { useMyHangs } from '../hooks/useHangLists';
import { describeWhen } from '../wording';

interface InviteToHangSheetProps {
  person: Person;
  onClose: () => void;
}

function HangRow({
  hang,
  person,
  onClose,
}: InviteToHangSheetProps & { hang: HangSummary }): ReactElement {
  const now = useNow();
  const invite = useInvite(hang.id);

  function confirmInvited(): void {
    onClose();
    showToast({ message: t('hosting.invitedTo', { name: person.displayName, title: hang.title }) });
  }

  return (
    <LinkRow
      icon={hangIcon(hang.type).icon}
      title={hang.title}
      detail={describeWhen(hang, now)}
      busy={invite.isPending}
      onPress={() => invite.mutate([person], { onSuccess: confirmInvited })}
    />
  );
}

/** Invites one person to a hang that the user is hosting, or to a new one. */
export function InviteToHangSheet({ person, onClose }: InviteToHangSheetProps): ReactElement {
  const stack = useStack();
  const upcoming = useMyHangs('upcoming');
  const hosted = upcoming.data?.filter((hang) => hang.can.invite);

  return (
    <Sheet title={t('hosting.inviteName', { name: person.displayName })} onClose={onClose}>
      <VStack>
        {hosted?.map((hang) => (
          <HangRow key={hang.id} hang={hang} person={person} onClose={onClose} />
        ))}
        {!hosted && <NotLoaded inline source={upcoming} />}
        <LinkRow
          icon={Plus}
          title={t('hangForm.new')}
          onPress={() => stack.navigate('CreateHang', { invitee: person })}
        />
      </VStack>
    </Sheet>
  );
}
