/** The three steps of deleting an account in a browser. Each form posts to the page's own address. */
import { SIGN_IN_CODE_MINUTES } from '@stoopside/contract';
import escapeHtml from 'escape-html';
import { renderPage } from './layout';

const TITLE = 'Delete your account';

function problemLine(problem: string | undefined): string {
  return problem ? `<p class="error" role="alert">${escapeHtml(problem)}</p>` : '';
}

export function renderEmailStep(email = '', problem?: string): string {
  return renderPage(
    TITLE,
    `<p>This erases your e-mail address, name, bio, photo, memberships, Crew and seats, and cancels
    the upcoming hangs that you host. Your messages, files and past hangs stay, under the name
    “Deleted user”.</p>
    <form method="post">
      <label>E-mail
        <input name="email" value="${escapeHtml(email)}" inputmode="email" autocomplete="email"
          autocapitalize="none" required>
      </label>
      ${problemLine(problem)}
      <button class="button">Send me a code</button>
    </form>
    <p>If Apple hides your address, use the one that it made for Stoopside. You can also delete your
    account under Settings in the app, or <a href="contact">write to us</a>.</p>`,
  );
}

export function renderCodeStep(email: string, problem?: string): string {
  return renderPage(
    TITLE,
    `<p>We sent a code to <bdi>${escapeHtml(email)}</bdi>. It works for ${SIGN_IN_CODE_MINUTES}
    minutes. Deleting your account can't be undone.</p>
    <form method="post">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      <label>6-digit code
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      </label>
      ${problemLine(problem)}
      <button class="button">Delete my account</button>
    </form>
    <p><a href="delete-account">Start again</a></p>`,
  );
}

export function renderOutcome(email: string, wasDeleted: boolean): string {
  const address = `<bdi>${escapeHtml(email)}</bdi>`;
  if (wasDeleted) {
    return renderPage(
      'Your account is deleted',
      `<p>The account of ${address} is erased, and you are signed out everywhere.</p>`,
    );
  }
  return renderPage(
    'No account to delete',
    `<p>No account uses ${address}. <a href="delete-account">Try another address</a>, or
    <a href="contact">write to us</a>.</p>`,
  );
}
