import { MINUTE_MS } from '@stoopside/contract';
import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument, testServer } from '../../testing';
import { Visitor, type Stage } from '../visitor';

async function attachDocument(visitor: Visitor): Promise<void> {
  const chooser = visitor.page.waitForEvent('filechooser');
  await visitor.tap('Add a document');
  const buffer = Buffer.from(buildDocument('pdf'));
  await (await chooser).setFiles({ name: 'Menu.pdf', mimeType: 'application/pdf', buffer });
  await visitor.page.getByText('Menu.pdf').waitFor();
}

async function browse(sam: Visitor): Promise<void> {
  await sam.picture('hangs-activity');
  await sam.scrollTo('Easy loop');
  await sam.picture('hangs-activity-nearby');

  const details = { outsider: 'Easy loop', guest: 'Rooftop drinks', asker: 'Coffee on the front' };
  for (const [viewer, title] of Object.entries(details)) {
    await sam.tap(title);
    await sam.picture(`hangs-detail-${viewer}`);
    await sam.tap(/^Back$/);
  }

  await sam.tap(/^Walk$/);
  await sam.picture('hangs-activity-empty');
  await sam.tap(/^All$/, 'Updates');
  await sam.picture('hangs-updates');
  await sam.tap(/^Back$/, 'New hang');
  await sam.picture('hangs-create');
  await sam.tap('Limit the group: more');
  await attachDocument(sam);
  await sam.scrollTo('Every week');
  await sam.picture('hangs-create-end');
  await sam.tap('Post hang');
  await sam.picture('hangs-detail-posted');

  await sam.tap(/^Back$/, 'My hangs');
  await sam.picture('hangs-mine');
  await sam.tap('Past', 'Card night');
  await sam.picture('hangs-detail-expired');
  await sam.tap('Host again');
  await sam.picture('hangs-host-again');
  await sam.openTab('Activity');
}

export async function tourHangs(stage: Stage, { people, hangs }: Neighbourhood): Promise<void> {
  const sam = await Visitor.arrive(stage, people.sam);
  sam.page.on('dialog', (dialog) => void dialog.accept());
  await browse(sam);

  await sam.tap(/^Board games/);
  await sam.picture('hangs-detail-host');
  await sam.tap('Edit');
  await sam.picture('hangs-edit');
  await sam.tap('Limit the group: less', 'Limit the group: less', 'Save changes', 'Waitlist Noor');

  await people.sam.editHang(hangs.games, { startsAt: testServer().clock.fromNow(30 * MINUTE_MS) });
  await people.priya.setArrival(hangs.games, 'here');
  await people.leo.setArrival(hangs.games, 'late');
  await people.zoe.askToJoin(hangs.games);
  await sam.picture('hangs-detail-full');
  await sam.scrollTo('Cancel hang');
  await sam.picture('hangs-detail-full-end');

  const noor = await Visitor.arrive(stage, people.noor);
  await noor.tap('My hangs', /^Board games/);
  await noor.picture('hangs-detail-waiting');

  await sam.tap('Close hang');
  await sam.page.getByText('This hang is closed').scrollIntoViewIfNeeded();
  await sam.picture('hangs-detail-closed');
  await sam.tap('Cancel hang');
  await sam.type('Reason', 'The lounge is being painted.');
  await sam.tap('Cancel hang');
  await sam.page.getByText('This hang was cancelled').scrollIntoViewIfNeeded();
  await sam.picture('hangs-detail-cancelled');
}
