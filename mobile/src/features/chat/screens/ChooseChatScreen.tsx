import { useEffect, useRef, type ReactElement } from 'react';
import { ListView, Panel, Screen, ScreenHeader } from '../../../components/ui';
import { isKeptFile } from '../../../core/outgoingFile';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { ignoreFailure } from '../../../utils/promises';
import { FileSummary } from '../../files';
import { ChatRow } from '../components/ChatRow';
import { NoChats } from '../components/NoChats';
import { useChats } from '../hooks/useChats';
import { addToDraft } from '../store/drafts';

/** Puts a file in the composer of the chosen chat, where it waits for Send. */
export function ChooseChatScreen({ route, navigation }: ScreenProps<'ChooseChat'>): ReactElement {
  const { file } = route.params;
  const { files } = useServices().device;
  const now = useNow();
  const chats = useChats();
  const hasChosen = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!hasChosen.current && isKeptFile(file)) ignoreFailure(files.discard(file.id));
      }),
    [navigation, files, file],
  );

  function choose(chatId: string): void {
    if (hasChosen.current) return;
    hasChosen.current = true;
    addToDraft(chatId, [file]);
    navigation.replace('Chat', { chatId });
  }

  return (
    <Screen header={<ScreenHeader title={t('chat.sendTo')} />}>
      <ListView
        grouped
        list={{ ...chats, data: chats.data?.filter(({ can }) => can.send) }}
        header={
          <Panel>
            <FileSummary file={file} />
          </Panel>
        }
        renderItem={(chat) => <ChatRow chat={chat} now={now} onPress={choose} />}
        empty={<NoChats />}
      />
    </Screen>
  );
}
