/** The public page behind an invite link. Mail and chat apps do not link to an app's own scheme. */
import { LINK_SCHEME } from '@stoopside/contract';
import escapeHtml from 'escape-html';
import type { ServerConfig } from '../config';
import { renderPage, storeLinks } from './layout';

function appLink(code: string): string {
  return `${LINK_SCHEME}://invite/${escapeHtml(code)}`;
}

export function invitePage(config: ServerConfig, communityName: string, code: string): string {
  return renderPage(
    `Join ${communityName}`,
    `<p>Coffee, walks and games with the people who share your place.</p>
  <a class="button" href="${appLink(code)}">Open in Stoopside</a>
  <p>Or choose “Enter invite link” in the app, and type this code:</p>
  <code>${escapeHtml(code)}</code>
  ${storeLinks(config)}`,
  );
}

export function invalidInvitePage(code: string | null): string {
  const forMembers = code
    ? `<p>Joined already? <a href="${appLink(code)}">Open in Stoopside</a></p>`
    : '';
  return renderPage(
    'Invite no longer valid',
    `<p>Ask the person who sent it for a new link.</p>${forMembers}`,
  );
}
