import type { CrewSuggestion } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Button, Group, IconButton, PersonRow, Section } from '../../../components/ui';
import { t } from '../../../i18n';
import { useDoubleTapGuard, useNow, useShowMore, type DoubleTapGuard } from '../../../services';
import { shortDate } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useAddToCrew, useDismissSuggestion, useSuggestions } from '../hooks/useCrew';

interface SuggestionProps {
  person: CrewSuggestion;
  detail?: string;
  guard: DoubleTapGuard;
}

function Suggestion({ person, detail, guard }: SuggestionProps): ReactElement {
  const add = useAddToCrew(person);
  const dismiss = useDismissSuggestion(person);
  const name = person.displayName;
  return (
    <PersonRow person={person} metIn={{ hangId: person.metAt.id }} detail={detail}>
      <Button
        small
        variant="secondary"
        icon={UserPlus}
        label={t('crew.add')}
        accessibilityLabel={t('crew.addName', { name })}
        busy={add.isPending}
        onPress={() => guard(add.mutateAsync)}
      />
      <IconButton
        icon={X}
        label={t('crew.dismissName', { name })}
        busy={dismiss.isPending}
        onPress={() => guard(dismiss.mutateAsync)}
      />
    </PersonRow>
  );
}

/** With `hangId`, only the people met at that hang. */
export function PeopleYouMet({ hangId }: { hangId?: string }): ReactElement | null {
  const people = useSuggestions(hangId);
  const { shown, hasMore, showMore } = useShowMore(people);
  const guard = useDoubleTapGuard();
  const now = useNow();

  if (shown.length === 0) return null;
  return (
    <Section title={t('crew.peopleYouMet')}>
      <Group>
        {shown.map((person) => (
          <Suggestion
            key={person.id}
            person={person}
            guard={guard}
            detail={
              hangId ? undefined : dotted(person.metAt.title, shortDate(person.metAt.startsAt, now))
            }
          />
        ))}
        {hasMore && (
          <Button
            small
            variant="link"
            label={t('common.showMore')}
            busy={people.isLoadingMore}
            onPress={showMore}
          />
        )}
      </Group>
    </Section>
  );
}
