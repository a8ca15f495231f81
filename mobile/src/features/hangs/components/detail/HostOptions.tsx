import type { Hang } from '@stoopside/contract';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Group, IconTile, LinkRow, SwitchRow } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useAsk } from '../../../../services';
import { useAddHangDocument } from '../../../files';
import { useOpenToCommunity } from '../../hooks/useHostActions';
import { useSetWeekly } from '../../hooks/useSetWeekly';
import { InviteRow } from './InviteRow';

function OpenToCommunityRow({ hang }: { hang: Hang }): ReactElement {
  const ask = useAsk();
  const open = useOpenToCommunity(hang.id);
  const name = hang.community?.name ?? '';

  return (
    <LinkRow
      icon={DoorOpen}
      title={t('hosting.openTo', { community: name })}
      detail={t('hosting.openToHint')}
      busy={open.isPending}
      onPress={() => ask('openToCommunity', { name, destructive: false, onYes: open.mutate })}
    />
  );
}

function WeeklySwitch({ hang }: { hang: Hang }): ReactElement {
  const setWeekly = useSetWeekly(hang);
  return (
    <SwitchRow
      title={t('hangForm.weekly')}
      leading={<IconTile icon={Repeat} size={36} tone="warm" />}
      value={setWeekly.isPending ? setWeekly.variables : hang.weekly}
      disabled={setWeekly.isPending}
      onChange={(isWeekly) => setWeekly.mutate(isWeekly)}
    />
  );
}

export function HostOptions({ hang }: { hang: Hang }): ReactElement | null {
  const { id: hangId, can } = hang;
  const stack = useStack();
  const documents = useAddHangDocument(hang);
  const hasSomeoneToTell = hang.joinedCount > 1 || Boolean(hang.invited?.length);
  // Once it has been hosted again, it is the new hang that can be made weekly.
  const hasWeeklySwitch = can.stopWeekly || (can.startWeekly && hang.nextHangId === null);
  if (!can.edit && !hasWeeklySwitch) return null;

  return (
    <Group>
      {can.invite && <InviteRow hangId={hangId} />}
      {can.announce && hasSomeoneToTell && (
        <LinkRow
          icon={Megaphone}
          title={t('tellGuests.title')}
          onPress={() => stack.navigate('TellGuests', { hangId })}
        />
      )}
      {documents.canAdd && (
        <LinkRow icon={Paperclip} title={t('files.addDocument')} onPress={documents.add} />
      )}
      {can.openToCommunity && <OpenToCommunityRow hang={hang} />}
      {hasWeeklySwitch && <WeeklySwitch hang={hang} />}
    </Group>
  );
}
