import type { CrewSuggestion } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Button, Group, IconButton, PersonRow, Section } from '../../../components/ui';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { shortDate } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useAddToCrew, useDismissSuggestion, useSuggestions } from '../hooks/useCrew';

const SHOWN_AT_FIRST = 3;

function Suggestion({ person, detail }: { person: CrewSuggestion; detail?: string }): ReactElement {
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
        onPress={add.mutate}
      />
      <IconButton
        icon={X}
        label={t('crew.dismissName', { name })}
        busy={dismiss.isPending}
        onPress={dismiss.mutate}
      />
    </PersonRow>
  );
}

/** With `hangId`, only the people met at that hang. */
export function PeopleYouMet({ hangId }: { hangId?: string }): ReactElement | null {
  const people = useSuggestions(hangId).data ?? [];
  const now = useNow();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? people : people.slice(0, SHOWN_AT_FIRST);

  if (people.length === 0) return null;
  return (
    <Section title={t('crew.peopleYouMet')}>
      <Group>
        {shown.map((person) => (
          <Suggestion
            key={person.id}
            person={person}
            detail={
              hangId ? undefined : dotted(person.metAt.title, shortDate(person.metAt.startsAt, now))
            }
          />
        ))}
        {shown.length < people.length && (
          <Button
            small
            variant="link"
            label={t('common.showMore')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Group>
    </Section>
  );
}
