import { renderPage } from './layout';

export function privacyPage(): string {
  return renderPage(
    'Privacy',
    `<article>
  <p>Stoopside shows no advertising, sells nothing about you, and does not track you across other
    apps.</p>

  <h2>What we store</h2>
  <ul>
    <li><b>Your account:</b> your e-mail address, name, photo, bio, time zone and settings, and the
      identifiers and tokens from Apple or Google if you sign in with them.</li>
    <li><b>What you do:</b> your communities, hangs, requests, answers, messages, files, Crew, blocks
      and reports, and how far you have read each chat. Messages are not end-to-end encrypted.</li>
    <li><b>Your phones:</b> each sign-in, when it was last used, and a token for notifications.</li>
    <li><b>When you ask for a sign-in code:</b> a hash of your network address for up to two hours,
      and of the e-mail address for about a day, to limit abuse.</li>
  </ul>

  <h2>Your location</h2>
  <p>The app sends it to find what is nearby and to check that you are at a place, and we do not keep
    it. If you switch on “Show me on map”, we keep that spot, rounded to about 100 m, for up to an
    hour, and show it to people in your communities. The spot of a community that you start is on
    everyone's map.</p>

  <h2>Who sees what</h2>
  <ul>
    <li>Other users can see your name, photo and bio, but never your e-mail address or your Crew.</li>
    <li>A message or file is for the people in its chat. A hang is for the audience that its host
      chose. We may e-mail them a hang's news, or how a message begins.</li>
    <li>A community's admins see how and when you joined or left. They read the reports made there,
      without the reporter's name. We can read any report.</li>
    <li>Our hosting and mail providers handle data for us. The map comes from Apple or Google. Crash
      reports go to Sentry, with the kind of phone and where the app failed, and nothing you wrote.</li>
  </ul>

  <h2>For how long</h2>
  <ul>
    <li>A deleted message is gone from its chat at once, with its file. We keep its text and the
      file's name for seven days, only in case it is reported. A report keeps its own copy.</li>
    <li>A file that was never sent goes after a day.</li>
    <li>Unused sign-ins, read Updates, news of new hangs and our record of e-mails sent go after
      90 days.</li>
    <li>Backups hold deleted things until they expire.</li>
  </ul>

  <h2>Your choices</h2>
  <p>Every e-mail but a sign-in code has a link that stops its kind. You can
    <a href="/delete-account">delete your account</a> here or in the app. That erases your address,
    name, photo, bio, memberships and Crew. Your messages, their files and your past hangs stay, under
    “Deleted user”, so delete any message that you want gone first. Reports and blocks stay too. If
    your account is suspended, we keep a one-way hash of your address until that is lifted.</p>
  <p>For a copy of your data or any question, <a href="/contact">contact us</a>.</p>
</article>`,
  );
}
