import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Avatar, VStack, Text } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';

interface PersonHeadingProps {
  person: Person;
  bio: string | null;
  inCrew?: boolean;
}

export function PersonHeading({ person, bio, inCrew }: PersonHeadingProps): ReactElement {
  return (
    <VStack gap="sm">
      <VStack centered>
        <Avatar person={person} size={96} />
      </VStack>
      <Text role="heading" variant="title" centered>
        {person.displayName}
      </Text>
      {inCrew && (
        <Text variant="smallStrong" color={colors.primary} centered>
          {t('crew.inYourCrew')}
        </Text>
      )}
      {bio !== null && (
        <Text color={colors.textSecondary} centered>
          {bio}
        </Text>
      )}
    </VStack>
  );
}
