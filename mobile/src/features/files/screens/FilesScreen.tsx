import { FILE_FAMILIES, type ChatFile, type FileFamily } from '@stoopside/contract';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Chips,
  EmptyState,
  ListView,
  Screen,
  ScreenHeader,
  SearchField,
  VStack,
} from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { space } from '../../../core/theme';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { rowStamp, shortDate } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { FileRow } from '../components/FileRow';
import { useMyFiles } from '../hooks/useMyFiles';

const TYPE_FILTERS = [undefined, ...FILE_FAMILIES];

function describeOrigin(
  { sender, chatTitle, hangStartsAt, createdAt }: ChatFile,
  now: Date,
): string {
  const who = isMe(sender.id) ? t('common.you') : sender.displayName;
  const where = dotted(chatTitle, hangStartsAt && shortDate(hangStartsAt, now));
  const sent = dotted(who, rowStamp(createdAt, now));
  // A direct chat is named after the other person, who is often the sender.
  return chatTitle === who ? sent : `${sent}\n${where}`;
}

export function FilesScreen(): ReactElement {
  const now = useNow();
  const [typed, setTyped] = useState('');
  const [family, setFamily] = useState<FileFamily>();
  const search = typed.trim() || undefined;
  const files = useMyFiles({ search, family });

  const filters = (
    <VStack gap="md">
      <SearchField label={t('files.search')} value={typed} onChange={setTyped} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.types}
        contentContainerStyle={styles.typesContent}
      >
        <Chips
          options={TYPE_FILTERS}
          value={family}
          labelOf={(option) => (option ? t(`files.families.${option}`) : t('files.allTypes'))}
          onChange={setFamily}
        />
      </ScrollView>
    </VStack>
  );
  const empty =
    search || family ? (
      <EmptyState icon={Search} title={t('files.noMatch')} message={t('files.noMatchHint')} />
    ) : (
      <EmptyState icon={FolderOpen} title={t('files.none')} message={t('files.noneAnywhereHint')} />
    );

  return (
    <Screen header={<ScreenHeader title={t('files.title')} />}>
      <ListView
        grouped
        list={files}
        header={filters}
        renderItem={(file) => <FileRow message={file} detail={describeOrigin(file, now)} />}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The row runs to the screen's edges, where a cut chip shows that it scrolls.
  types: { marginHorizontal: -space.lg },
  typesContent: { paddingHorizontal: space.lg },
});
