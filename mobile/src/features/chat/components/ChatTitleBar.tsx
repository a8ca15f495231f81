import type { Chat } from '@stoopside/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { IconButton, ScreenHeader } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { dayAndTime } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useSetMuted } from '../hooks/useChats';

function subtitleOf({ hang, community }: Chat, now: Date): string | undefined {
  if (community) return t('chat.communityChat');
  if (!hang) return undefined;
  const when =
    hang.status === 'cancelled' ? t('hangs.statuses.cancelled') : dayAndTime(hang.startsAt, now);
  return dotted(when, t('chat.people', { count: hang.joinedCount }));
}

function MuteButton({ chat: { id, muted } }: { chat: Chat }): ReactElement {
  const setMuted = useSetMuted(id);
  return (
    <IconButton
      icon={muted ? BellOff : Bell}
      label={muted ? t('chat.unmute') : t('chat.mute')}
      busy={setMuted.isPending}
      onPress={() => setMuted.mutate(!muted)}
    />
  );
}

/** Its title leads to the hang, the community or the person that the chat belongs to. */
export function ChatTitleBar({ chat }: { chat: Chat }): ReactElement {
  const stack = useStack();
  const now = useNow();

  function openSubject(): void {
    if (chat.hang) stack.navigate('Hang', { hangId: chat.hang.id }, { pop: true });
    if (chat.community) {
      stack.navigate('Community', { communityId: chat.community.id, tab: 'members' });
    }
    if (chat.person) stack.navigate('Person', { userId: chat.person.id });
  }

  return (
    <ScreenHeader title={chat.title} subtitle={subtitleOf(chat, now)} onTitlePress={openSubject}>
      {/* A community's chat sends no notifications, so there is nothing to mute. */}
      {!chat.community && chat.can.send && <MuteButton chat={chat} />}
      <IconButton
        icon={FolderOpen}
        label={t('files.title')}
        onPress={() => stack.navigate('ChatFiles', { chatId: chat.id })}
      />
    </ScreenHeader>
  );
}
