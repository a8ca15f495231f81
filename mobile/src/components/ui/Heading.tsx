import type { ReactElement } from 'react';
import { colors, type Look } from '../../core/theme';
import { IconTile } from './IconTile';
import { Column, Line } from './Layout';
import { Text } from './Text';

interface HeadingProps {
  look: Look;
  title: string;
  detail: string;
}

export function Heading({ look, title, detail }: HeadingProps): ReactElement {
  return (
    <Line gap="md">
      <IconTile {...look} size={64} />
      <Column fill>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" color={colors.thirdText}>
          {detail}
        </Text>
      </Column>
    </Line>
  );
}
