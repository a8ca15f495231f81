import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors } from '../../core/theme';
import { showToast } from '../../core/toasts';
import { t } from '../../i18n';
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
  function openLink(url: string): void {
    openUrl(url).catch(() => showToast({ tone: 'danger', message: t('common.linkNotOpened') }));
  }

  return (
    <Text {...textProps}>
      {splitAtLinks(children).map(({ text, url }, index) =>
        url === undefined ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            onPress={() => openLink(url)}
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
