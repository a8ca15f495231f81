import { foldForSearch } from '@stoopside/contract';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import {
  Button,
  VStack,
  EmptyState,
  ListView,
  Screen,
  SearchField,
  SectionTitle,
  TabHeader,
  Text,
} from '../../../components/ui';
import { useOpenTab, useStack } from '../../../core/routes';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { keys, useNow, useRefresh } from '../../../services';
import { CrewRow } from '../components/CrewRow';
import { PeopleYouMet } from '../components/PeopleYouMet';
import { useCrew } from '../hooks/useCrew';

export function CrewScreen(): ReactElement {
  const stack = useStack();
  const openTab = useOpenTab();
  const now = useNow();
  const crew = useCrew();
  const refetch = useRefresh(keys.people);
  const [search, setSearch] = useState('');

  const size = crew.data?.length ?? 0;
  const sought = size > 0 ? foldForSearch(search) : '';
  const matches = crew.data?.filter((member) => foldForSearch(member.displayName).includes(sought));

  const header = (
    <VStack gap="lg">
      {size > 0 && <SearchField label={t('crew.search')} value={search} onChange={setSearch} />}
      {size > 0 && sought === '' && (
        <Button
          icon={Plus}
          label={t('crew.plan')}
          onPress={() => stack.navigate('CreateHang', { withCrew: true })}
        />
      )}
      {sought === '' && <PeopleYouMet />}
      {size > 0 && <SectionTitle title={t('crew.yours', { size })} />}
    </VStack>
  );

  const footer = (
    <Text variant="caption" color={colors.textTertiary} centered>
      {t('crew.private')}
    </Text>
  );

  const empty = sought ? (
    <EmptyState icon={Search} title={t('crew.noMatch')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('crew.empty')}
      message={t('crew.emptyHint')}
      action={{ label: t('crew.findHang'), onPress: () => openTab('Activity') }}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.Crew')} />}>
      <ListView
        grouped
        list={{ ...crew, data: matches, refetch }}
        renderItem={(member) => <CrewRow member={member} now={now} />}
        header={header}
        footer={footer}
        empty={empty}
      />
    </Screen>
  );
}
