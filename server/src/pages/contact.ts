import escapeHtml from 'escape-html';
import { renderPage } from './layout';

export function contactPage(supportEmail: string): string {
  const address = escapeHtml(supportEmail);
  return renderPage(
    'Contact',
    `<article>
  <p>For help, a question about your data, or to appeal a suspension, write to
    <a href="mailto:${address}">${address}</a>.</p>
  <p>To report someone, open their profile or hold down their message, and choose Report. You can
    block them from their profile. If anyone is in danger, call the emergency services first.</p>
  <p><a href="/terms">Terms</a> · <a href="/privacy">Privacy</a> ·
    <a href="/delete-account">Delete your account</a></p>
</article>`,
  );
}
