/** The one layout of the public pages. */
import escapeHtml from 'escape-html';
import type { ServerConfig } from '../config';

const STYLE = `
  body { margin: 0; background: #F8FAFC; color: #0F172A; font: 16px/1.5 system-ui, sans-serif; }
  main { max-width: 360px; margin: 12vh auto 0; padding: 24px; text-align: center; }
  main:has(article) { max-width: 640px; margin-top: 0; }
  article, form { text-align: start; }
  h1 { font-size: 28px; line-height: 1.2; overflow-wrap: anywhere; }
  h2 { margin-bottom: 0; font-size: 18px; }
  p, li { color: #475569; }
  a, .brand { color: #C2410C; font-weight: 600; }
  .button { display: block; box-sizing: border-box; width: 100%; margin: 24px 0; padding: 14px;
    border: 0; border-radius: 12px; background: linear-gradient(135deg, #C2410C, #E11D48);
    color: white; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
  .store { display: inline-block; padding: 10px; }
  .error { color: #B91C1C; }
  label { font-weight: 600; }
  input { display: block; box-sizing: border-box; width: 100%; margin-top: 4px; padding: 12px;
    border: 1px solid #CBD5E1; border-radius: 12px; font: 16px/1.5 system-ui, sans-serif; }
  code { display: block; padding: 12px; border-radius: 12px; background: #FFEDD5;
    font-size: 22px; letter-spacing: 3px; user-select: all; }`;

/** The title is text. The caller escapes whatever it puts in `bodyHtml`. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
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

export function storeLinks(config: ServerConfig): string {
  return `<p>${storeLink('Get it on the App Store', config.appStoreUrl)}
  ${storeLink('Get it on Google Play', config.playStoreUrl)}</p>`;
}
