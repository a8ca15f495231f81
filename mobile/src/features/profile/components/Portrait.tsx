import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Avatar, Column, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';

export function Portrait({ person, bio }: { person: Person; bio: string | null }): ReactElement {
  return (
    <Column gap="sm">
      <Column centered>
        <Avatar person={person} size={96} />
      </Column>
      <Text role="heading" variant="title" centered>
        {person.displayName}
      </Text>
      {bio !== null && (
        <Text color={colors.secondText} centered>
          {bio}
        </Text>
      )}
    </Column>
  );
}
