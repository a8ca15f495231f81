import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument } from '../../testing';
import { Visitor, type Stage } from '../visitor';

async function attach(visitor: Visitor, name: string, buffer: Buffer): Promise<void> {
  const choosing = visitor.page.waitForEvent('filechooser');
  await visitor.tap('Attach a file');
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function tourChats(stage: Stage, { people }: Neighbourhood): Promise<void> {
  const sam = await Visitor.arrive(stage, people.sam);
  await sam.openTab('Chats');
  await sam.picture('chats-list');
  await sam.tap('Board games');
  await sam.picture('chats-hang');

  await sam.control('House rules.pdf').click({ delay: 800 });
  await sam.picture('chats-long-press');
  await sam.tap('Report message');
  await sam.picture('chats-report');
  await sam.tap('Spam', 'Send report');
  await sam.picture('chats-report-sent');
  await sam.tap('Done', /^Files$/);
  await sam.picture('chats-files');
  await sam.tap(/^Back$/);

  await attach(sam, 'Photos.zip', buildDocument('docx'));
  await sam.picture('chats-file-refused');
  await attach(sam, 'Slides.pptx', buildDocument('pdf'));
  await sam.control('Retry').waitFor();
  await sam.page.route('**/files', () => undefined);
  await attach(sam, 'Snack list.docx', buildDocument('docx'));
  await sam.picture('chats-uploading');

  await sam.page.context().setOffline(true);
  await sam.type('Message', 'See you all at seven');
  await sam.tap(/^Send$/);
  await sam.picture('chats-offline');

  await people.sam.block(people.maya.id);
  const maya = await Visitor.arrive(stage, people.maya);
  await maya.openTab('Chats');
  await maya.tap('Unavailable');
  await maya.picture('chats-unavailable');

  const leo = await Visitor.arrive(stage, people.leo);
  await leo.openTab('Chats');
  await leo.tap('Board games');
  await people.sam.block(people.leo.id);
  await leo.picture('chats-access-ended');
}
