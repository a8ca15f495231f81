import { findScreenLink, type ScreenLink } from '@stoopside/contract';

/** A newer server may link to a screen that this app does not have. Updates shows the text. */
export function updateLink(url: string): ScreenLink {
  return findScreenLink(url) ?? { screen: 'updates' };
}
