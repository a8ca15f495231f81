import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { followLink } from '../../core/followLink';
import { colors } from '../../core/theme';
import { splitAtLinks } from '../../utils/links';
import { Text } from './Text';

interface LinkedTextProps extends ComponentProps<typeof Text> {
  openUrl: (url: string) => Promise<void>;
  linkColor?: string;
  /** A link takes the touch from whatever lies under it, long presses included. */
  onLinkLongPress?: () => void;
  children: string;
}

/** Users' text, in which web and e-mail addresses can be tapped. */
export function LinkedText({
  openUrl,
  linkColor = colors.primary,
  onLinkLongPress,
  children,
  ...textProps
}: LinkedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url === undefined ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => followLink(openUrl, url)}
            onLongPress={onLinkLongPress}
            style={[styles.link, { color: linkColor }]}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
