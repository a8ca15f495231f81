/** The people whom only the host sees: waiting, invited and turned down. */
import type { Hang, Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, Group, PersonRow, Section } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { dotted } from '../../../../utils/words';
import { useDecision } from '../../hooks/useHangActions';
import { RemoveButton } from './RemoveButton';

function People({
  title,
  children,
}: {
  title: string;
  children?: ReactElement[];
}): ReactElement | null {
  if (!children?.length) return null;
  return (
    <Section title={title}>
      <Group>{children}</Group>
    </Section>
  );
}

function SecondChance({ hang, person }: { hang: Hang; person: Person }): ReactElement | null {
  const deciding = useDecision(hang.id, person.id);
  const decision = hang.can.waitlist ? 'waitlist' : 'approve';
  if (!hang.can[decision]) return null;
  return (
    <Button
      small
      variant="secondary"
      label={t(`hosting.${decision}`)}
      accessibilityLabel={t(`hosting.${decision}Name`, { name: person.displayName })}
      busy={deciding.isPending}
      onPress={() => deciding.mutate(decision)}
    />
  );
}

export function HostLists({ hang }: { hang: Hang }): ReactElement {
  const metIn = { hangId: hang.id };
  return (
    <>
      <People title={t('hosting.waiting')}>
        {hang.waitlist?.map((person, index) => (
          <PersonRow
            key={person.id}
            person={person}
            metIn={metIn}
            detail={dotted(
              t('hosting.inLine', { place: index + 1 }),
              person.note && t('common.quoted', { text: person.note }),
            )}
          >
            <RemoveButton hangId={hang.id} person={person} removal="removeWaiting" />
          </PersonRow>
        ))}
      </People>
      <People title={t('hangs.invited')}>
        {hang.invited?.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            metIn={metIn}
            detail={t('hosting.noAnswerYet')}
          >
            <RemoveButton hangId={hang.id} person={person} removal="withdrawInvitation" />
          </PersonRow>
        ))}
      </People>
      {hang.can.decline && (
        <People title={t('hosting.turnedDown')}>
          {hang.declined?.map((person) => (
            <PersonRow key={person.id} person={person} metIn={metIn}>
              <SecondChance hang={hang} person={person} />
            </PersonRow>
          ))}
        </People>
      )}
    </>
  );
}
