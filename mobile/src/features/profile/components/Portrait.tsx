import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Avatar, VStack, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';

export function Portrait({ person, bio }: { person: Person; bio: string | null }): ReactElement {
  return (
    <VStack gap="sm">
      <VStack centered>
        <Avatar person={person} size={96} />
      </VStack>
      <Text role="heading" variant="title" centered>
        {person.displayName}
      </Text>
      {bio !== null && (
        <Text color={colors.textSecondary} centered>
          {bio}
        </Text>
      )}
    </VStack>
  );
}
