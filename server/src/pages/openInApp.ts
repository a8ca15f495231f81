/** The page behind a link, for a phone that did not open the app by itself. It reads no data. */
import { LINK_SCHEME, schemeUrl, type ScreenLink } from '@stoopside/contract';
import escapeHtml from 'escape-html';
import type { ServerConfig } from '../config';
import { renderPage, storeLinks } from './layout';

/** With no link, as when one was cut short, the button opens the app's first screen. */
export function openInAppPage(config: ServerConfig, link: ScreenLink | null): string {
  const url = link ? schemeUrl(link) : `${LINK_SCHEME}://`;
  return renderPage(
    'This link opens in the app',
    `<p>Coffee, walks and games with the people who share your place.</p>
  <a class="button" href="${escapeHtml(url)}">Open in Stoopside</a>
  <p>New here? Get the app, then join your community on its map, or ask a neighbour for an invite
  link.</p>
  ${storeLinks(config)}`,
  );
}
