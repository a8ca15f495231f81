/** The pages behind an e-mail's unsubscribe link. E-mails get forwarded, so they name nobody. */
import type { Email } from '../db/models';
import { renderPage } from './layout';

function listKinds({ hasUpdates, hasChats, newHangCommunityIds }: Email): string {
  const kinds: string[] = [];
  if (hasUpdates) kinds.push('Updates, such as requests and cancellations');
  if (hasChats) kinds.push('Unread messages');
  if (newHangCommunityIds.length === 1) kinds.push('New hangs in this community');
  if (newHangCommunityIds.length > 1) kinds.push('New hangs in these communities');
  return kinds.map((kind) => `<p><strong>${kind}</strong></p>`).join('');
}

export function unsubscribePage(email: Email): string {
  return renderPage(
    'Stop these e-mails?',
    `<p>This stops only e-mails about:</p>
  ${listKinds(email)}
  <form method="post"><button class="button">Unsubscribe</button></form>`,
  );
}

export function unsubscribedPage(email: Email): string {
  return renderPage(
    'You are unsubscribed',
    `<p>We have stopped e-mails about:</p>
  ${listKinds(email)}
  <p>You can turn them on again in the app, under Settings.</p>`,
  );
}

export function expiredUnsubscribePage(): string {
  return renderPage(
    'This link no longer works',
    '<p>Use the link in a newer e-mail, or turn e-mails off in the app, under Settings.</p>',
  );
}
