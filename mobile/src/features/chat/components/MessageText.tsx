import type { ReactElement } from 'react';
import { LinkedText } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { useServices } from '../../../services';

interface MessageTextProps {
  text: string | null | undefined;
  isOnGradient?: boolean;
  onLongPress?: () => void;
}

/** A message's text or a file's caption, if it has one. */
export function MessageText({
  text,
  isOnGradient,
  onLongPress,
}: MessageTextProps): ReactElement | null {
  const { openUrl } = useServices().device;
  const color = isOnGradient ? colors.onPrimary : undefined;

  if (!text) return null;
  return (
    <LinkedText openUrl={openUrl} color={color} linkColor={color} onLinkLongPress={onLongPress}>
      {text}
    </LinkedText>
  );
}
