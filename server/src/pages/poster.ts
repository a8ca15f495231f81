/** A page to print and put up in the lobby. */
import type { Invite } from '@stoopside/contract';
import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import { renderPage } from './layout';

// Sized so that the longest name still fits on one sheet of A4 or Letter.
const STYLE = `
  main { margin-top: 0; }
  svg { display: block; margin: 0 auto; }
  .address { overflow-wrap: anywhere; }
  @media print {
    body { background: none; font-size: 16pt; }
    main { max-width: 170mm; padding: 0; }
    h1 { margin: 4mm 0; font-size: 26pt; }
    svg { width: 95mm; }
    .hint { display: none; }
  }`;

export async function posterPage(communityName: string, { url, code }: Invite): Promise<string> {
  const qrCode = await QRCode.toString(url, { type: 'svg' });
  return renderPage(
    `Join ${communityName}`,
    `<style>${STYLE}</style>
  <p>Coffee, walks and games with your neighbours. Scan this with your phone's camera.</p>
  <div role="img" aria-label="QR code of the invite link">${qrCode}</div>
  <p class="address">${escapeHtml(url)}</p>
  <code>${escapeHtml(code)}</code>
  <p class="hint">To print this poster, choose Share or Print in your browser's menu.</p>`,
  );
}
