/** The public page behind an invite link. Mail and chat apps do not link to an app's own scheme. */
import { LINK_SCHEME } from '@stoopside/contract';
import escapeHtml from 'escape-html';
import type { ServerConfig } from '../../config';

const STYLE = `
  body { margin: 0; background: #F8FAFC; color: #0F172A; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 360px; margin: 12vh auto 0; padding: 24px; text-align: center; }
  h1 { font-size: 28px; line-height: 1.2; overflow-wrap: anywhere; }
  p { color: #475569; }
  a, .brand { color: #C2410C; font-weight: 600; }
  .open { display: block; margin: 24px 0; padding: 14px; border-radius: 12px; color: white;
    background: linear-gradient(135deg, #C2410C, #E11D48); text-decoration: none; }
  .store { display: inline-block; padding: 10px; }
  code { display: block; padding: 12px; border-radius: 12px; background: #FFEDD5;
    font-size: 22px; letter-spacing: 3px; user-select: all; }`;

function page(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title)} · Stoopside</title>
<style>${STYLE}</style>
<main>
  <div class="brand">Stoopside</div>
  <h1>${escapeHtml(title)}</h1>
  ${bodyHtml}
</main>
</html>`;
}

function storeLink(label: string, url: string | undefined): string {
  return url ? `<a class="store" href="${escapeHtml(url)}">${label}</a>` : '';
}

export function invitePage(config: ServerConfig, communityName: string, code: string): string {
  return page(
    `Join ${communityName}`,
    `<p>Coffee, walks and games with the people who share your place.</p>
  <a class="open" href="${LINK_SCHEME}://invite/${escapeHtml(code)}">Open in Stoopside</a>
  <p>Or choose “Enter invite link” in the app, and type this code:</p>
  <code>${escapeHtml(code)}</code>
  <p>${storeLink('Get it on the App Store', config.appStoreUrl)}
  ${storeLink('Get it on Google Play', config.playStoreUrl)}</p>`,
  );
}

export function invalidInvitePage(): string {
  return page('Invite no longer valid', '<p>Ask the person who sent it for a new link.</p>');
}
