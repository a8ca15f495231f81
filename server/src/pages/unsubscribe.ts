/** The pages behind an e-mail's unsubscribe link. E-mails get forwarded, so they name nobody. */
import type { Email } from '../db/models';
import { renderPage } from './layout';

function describeKinds({ hasUpdates, hasChats, newHangCommunityIds }: Email): string {
  const kinds: string[] = [];
  if (hasUpdates) kinds.push('updates to your hangs and communities');
  if (hasChats) kinds.push('unread messages');
  if (newHangCommunityIds.length === 1) kinds.push('new hangs in this community');
  if (newHangCommunityIds.length > 1) kinds.push('new hangs in these communities');
  return new Intl.ListFormat('en').format(kinds);
}

export function unsubscribePage(email: Email): string {
  return renderPage(
    'Stop these e-mails?',
    `<p>This stops e-mails about ${describeKinds(email)}. Any others still arrive.</p>
  <form method="post"><button class="button">Unsubscribe</button></form>`,
  );
}

export function unsubscribedPage(email: Email): string {
  return renderPage(
    'You are unsubscribed',
    `<p>We have stopped e-mails about ${describeKinds(email)}.</p>
  <p>You can turn them on again in the app, under Settings.</p>`,
  );
}

export function expiredUnsubscribePage(): string {
  return renderPage(
    'This link no longer works',
    '<p>Use the link in a newer e-mail, or turn e-mails off in the app, under Settings.</p>',
  );
}
