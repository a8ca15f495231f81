import type { Chat } from '@stoopside/contract';
import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument, sendDocument } from '../../testing';
import { Visitor, type Stage } from '../visitor';

async function addDocument(visitor: Visitor, name: string): Promise<void> {
  const choosing = visitor.page.waitForEvent('filechooser');
  await visitor.tap('Add a document');
  await (
    await choosing
  ).setFiles({ name, buffer: buildDocument('pdf'), mimeType: 'application/pdf' });
}

export async function tourFiles(stage: Stage, { people }: Neighbourhood): Promise<void> {
  for (const { id } of await people.sam.list<Chat>('/chats', { limit: 1 })) {
    await sendDocument(people.sam, id, 'Who brings what to the next three evenings.xlsx');
  }

  const sam = await Visitor.arrive(stage, people.sam);
  await sam.openTab('Chats');
  await sam.tap(/^Files$/);
  await sam.picture('files-all');
  await sam.tap(/^More for Who brings/);
  await sam.picture('files-send-again');
  await sam.tap(/^Add to Board games/);
  await sam.type('Search by name', 'lease');
  await sam.picture('files-no-match');

  await sam.openTab('Activity');
  await sam.tap(/^New hang$/);
  await addDocument(sam, 'Route along the river.pdf');
  await sam.control(/^Remove Route/).waitFor();
  await sam.page.route('**/files', () => undefined);
  await addDocument(sam, 'Sign-up sheet.pdf');
  await sam.scrollTo(/^Cancel Sign-up/);
  await sam.picture('files-create-hang');

  await sam.tap(/^Cancel Sign-up/, 'Post hang');
  await sam.control('Post hang').waitFor({ state: 'hidden' });
  await sam.scrollTo(/^Remove Route/);
  await sam.picture('files-on-a-hang');
}
