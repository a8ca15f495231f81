import type { ReactElement } from 'react';
import { colors, type TintedIcon } from '../../core/theme';
import { IconTile } from './IconTile';
import { VStack, HStack } from './Layout';
import { Text } from './Text';

interface HeadingProps {
  look: TintedIcon;
  title: string;
  detail: string;
}

export function Heading({ look, title, detail }: HeadingProps): ReactElement {
  return (
    <HStack gap="md">
      <IconTile {...look} size={64} />
      <VStack fill>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" color={colors.textTertiary}>
          {detail}
        </Text>
      </VStack>
    </HStack>
  );
}
