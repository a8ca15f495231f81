import type { ReactElement } from 'react';
import { NotLoaded, Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { keys, useRefresh } from '../../../services';
import { SafetyRows } from '../../safety';
import { HostedHangs } from '../components/HostedHangs';
import { InCommon } from '../components/InCommon';
import { PersonActions } from '../components/PersonActions';
import { PersonHeading } from '../components/PersonHeading';
import { RemoveFromCrewButton } from '../components/RemoveFromCrewButton';
import { usePerson } from '../hooks/usePerson';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const { userId, ...metIn } = route.params;
  const source = usePerson(userId);
  const refreshHangs = useRefresh(keys.hangsHostedBy(userId));
  const person = source.data;

  return (
    <Screen header={<ScreenHeader />}>
      {person ? (
        <ScrollBody onRefresh={() => Promise.all([source.refetch(), refreshHangs()])}>
          <PersonHeading person={person} bio={person.bio} inCrew={person.inCrew} />
          {!isMe(userId) && (
            <>
              <PersonActions person={person} />
              <HostedHangs userId={userId} />
              <InCommon person={person} />
              {person.inCrew && <RemoveFromCrewButton person={person} />}
              <SafetyRows userId={userId} name={person.displayName} metIn={metIn} />
            </>
          )}
        </ScrollBody>
      ) : (
        <NotLoaded source={source} />
      )}
    </Screen>
  );
}
