import { renderPage } from './layout';

export function termsPage(): string {
  return renderPage(
    'Terms',
    `<article>
  <p>Stoopside helps people who share a place to meet. By signing in or using it, you accept these
    terms. It is for adults.</p>

  <h2>Be a good neighbour</h2>
  <p>There is no tolerance for objectionable content or abusive behaviour. Do not:</p>
  <ul>
    <li>harass, threaten, stalk or discriminate against anyone;</li>
    <li>post anything sexual, violent, hateful or illegal, or that puts a child at risk;</li>
    <li>pretend to be someone else, or to be somewhere you are not;</li>
    <li>send spam, harmful files, or what you have no right to share;</li>
    <li>pass on where someone lives, or anything else private, without their consent.</li>
  </ul>

  <h2>Reports</h2>
  <p>You can report or block anyone in the app. A community's admins can delete messages and remove
    members. We can delete any message, and suspend an account that breaks these terms.</p>

  <h2>What you post</h2>
  <p>It stays yours, and you are responsible for it. You let us store it and show it to the people
    it is meant for, in the app and by e-mail, as the <a href="/privacy">privacy page</a> describes.</p>

  <h2>Meeting people</h2>
  <p>We do not check who people are, do not run hangs, and do not scan files for viruses. Use your
    own judgement. Stoopside is provided as it is, and may sometimes be unavailable.</p>

  <h2>Leaving</h2>
  <p>You can <a href="/delete-account">delete your account</a> at any time. For anything else,
    <a href="/contact">contact us</a>.</p>
</article>`,
  );
}
