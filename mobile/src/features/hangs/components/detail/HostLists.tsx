/** The people without a seat, whom only the host sees. */
import type { Hang, Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, Group, PersonRow, Section } from '../../../../components/ui';
import { t } from '../../../../i18n';
import type { DoubleTapGuard } from '../../../../services';
import { isAmong } from '../../../../utils/lists';
import { dotted } from '../../../../utils/words';
import { useDecision } from '../../hooks/useHostActions';
import { RemoveButton } from './RemoveButton';

interface HostListsProps {
  hang: Hang;
  guard: DoubleTapGuard;
}

interface PeopleSectionProps {
  title: string;
  children?: ReactElement[];
}

function PeopleSection({ title, children }: PeopleSectionProps): ReactElement | null {
  if (!children?.length) return null;
  return (
    <Section title={title}>
      <Group>{children}</Group>
    </Section>
  );
}

function LetInButton({
  hang,
  guard,
  person,
}: HostListsProps & { person: Person }): ReactElement | null {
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
      onPress={() => guard(() => deciding.mutateAsync(decision))}
    />
  );
}

function describeAvailability({ timeOptions }: Hang, person: Person): string {
  const count = timeOptions?.filter(({ people }) => isAmong(person, people)).length;
  return count ? t('findTime.canMake', { count }) : t('findTime.noneWork');
}

export function HostLists({ hang, guard }: HostListsProps): ReactElement {
  const metIn = { hangId: hang.id };
  const invited = hang.invited ?? [];
  // Someone who said no to a private hang still sees it, and is invited to its next week.
  const canTakeOffList = hang.inviteOnly && hang.can.remove;

  function inviteeRow(person: Person, detail?: string): ReactElement {
    return (
      <PersonRow key={person.id} person={person} metIn={metIn} detail={detail}>
        <RemoveButton hangId={hang.id} person={person} removal="withdrawInvitation" />
      </PersonRow>
    );
  }

  return (
    <>
      <PeopleSection title={t('hosting.waiting')}>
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
      </PeopleSection>
      <PeopleSection title={t('findTime.answered')}>
        {invited
          .filter((person) => person.hasAnswered)
          .map((person) => inviteeRow(person, describeAvailability(hang, person)))}
      </PeopleSection>
      <PeopleSection title={t('hosting.noAnswerYet')}>
        {invited.filter((person) => !person.hasAnswered).map((person) => inviteeRow(person))}
      </PeopleSection>
      <PeopleSection title={t('hangs.cantMakeIt')}>
        {hang.cannotCome?.map((person) => (
          <PersonRow key={person.id} person={person} metIn={metIn}>
            {canTakeOffList && (
              <RemoveButton hangId={hang.id} person={person} removal="withdrawInvitation" />
            )}
          </PersonRow>
        ))}
      </PeopleSection>
      {hang.can.decline && (
        <PeopleSection title={t('hosting.turnedDown')}>
          {hang.declined?.map((person) => (
            <PersonRow key={person.id} person={person} metIn={metIn}>
              <LetInButton hang={hang} guard={guard} person={person} />
            </PersonRow>
          ))}
        </PeopleSection>
      )}
    </>
  );
}
