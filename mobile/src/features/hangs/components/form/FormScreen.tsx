import type { ReactElement, ReactNode } from 'react';
import { Screen, ScreenHeader, ScrollBody, Text } from '../../../../components/ui';
import { colors } from '../../../../core/theme';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  /** Stays in view above the buttons, for what the host should know before saving. */
  caption?: string;
  buttons: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  caption,
  buttons,
  children,
}: FormScreenProps): ReactElement {
  const footer = (
    <>
      {caption !== undefined && (
        <Text variant="caption" color={colors.textSecondary} centered maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      )}
      {buttons}
    </>
  );

  return (
    <Screen white header={<ScreenHeader title={title} subtitle={subtitle} />} footer={footer}>
      <ScrollBody gutter="xl">{children}</ScrollBody>
    </Screen>
  );
}
