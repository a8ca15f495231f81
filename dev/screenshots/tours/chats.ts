import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument, createUser } from '../../testing';
import { Visitor, type Stage } from '../visitor';

async function attach(visitor: Visitor, name: string, buffer: Buffer): Promise<void> {
  const choosing = visitor.page.waitForEvent('filechooser');
  await visitor.tap('Attach a file');
  await (await choosing).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  await visitor.page.getByText(name).last().waitFor();
}

async function send(visitor: Visitor, text: string): Promise<void> {
  await visitor.type('Message', text);
  await visitor.tap(/^Send$/);
}

function longPress(visitor: Visitor, name: string): Promise<void> {
  return visitor.control(name).click({ delay: 800 });
}

async function tourMessages(sam: Visitor): Promise<void> {
  await sam.picture('chats-hang');
  await longPress(sam, 'House rules.pdf');
  await sam.picture('chats-long-press');
  await sam.tap('Report message');
  await sam.picture('chats-report');
  await sam.tap('Spam', 'Send report');
  await sam.picture('chats-report-sent');
  await sam.tap('Done', /^Files$/);
  await sam.picture('chats-files');
  await sam.tap(/^Back$/);

  for (const message of ['Something quick first', 'House rules.pdf']) {
    await longPress(sam, message);
    await sam.tap(/^Pin$/);
  }
  await longPress(sam, 'Scores.xlsx');
  await sam.tap('Delete for everyone');
  await send(sam, 'Scores are at https://games.example/maple now');
  await sam.picture('chats-pinned-and-deleted');
  await sam.tap('2 pinned');
  await sam.picture('chats-pins');
  await sam.tap(/^Back$/, 'Mute');
  await sam.picture('chats-muted');
}

async function tourSending(sam: Visitor): Promise<void> {
  await attach(sam, 'Photos.zip', buildDocument('docx'));
  await sam.picture('chats-file-refused');
  await attach(sam, 'Slides.pptx', buildDocument('pdf'));
  await attach(sam, 'Snack list.docx', buildDocument('docx'));
  await sam.picture('chats-look-before-sending');
  await send(sam, 'Add what you will bring');
  await sam.control('Snack list.docx').waitFor();
  await sam.picture('chats-file-rejected');
  await sam.tap('Discard');

  await longPress(sam, 'Snack list.docx');
  await sam.tap('Send to a chat');
  await sam.picture('chats-choose-chat');
  await sam.tap(/^Back$/);

  await sam.page.route('**/files', () => undefined);
  await attach(sam, 'Rota.xlsx', buildDocument('xlsx'));
  await sam.tap(/^Send$/);
  await sam.picture('chats-uploading');

  await sam.page.context().setOffline(true);
  await send(sam, 'See you all at seven');
  await sam.picture('chats-offline');
  await sam.page.close();
}

async function tourLimitedChats(stage: Stage, { people, places }: Neighbourhood): Promise<void> {
  const ines = await createUser({ name: 'Inês Costa' });
  await ines.redeemInvite((await people.sam.createInvite(places.maple.id)).code);
  await people.sam.say(places.maple.chatId, 'Welcome, Inês! For repairs: super@maple.example');
  const newcomer = await Visitor.arrive(stage, ines);
  await newcomer.openTab('Communities');
  await newcomer.tap('Maple Court');
  await newcomer.picture('chats-home-newcomer');
  await newcomer.page.close();

  await ines.say((await ines.openDirectChat(people.maya.id)).id, 'I am moving out after all');
  await ines.deleteAccount();
  await people.sam.block(people.maya.id);
  const maya = await Visitor.arrive(stage, people.maya);
  await maya.openTab('Chats');
  await maya.tap(/^Deleted user/);
  await maya.picture('chats-deleted-account');
  await maya.tap(/^Back$/, 'Unavailable');
  await maya.picture('chats-unavailable');

  const leo = await Visitor.arrive(stage, people.leo);
  await leo.openTab('Chats');
  await leo.tap('Board games');
  await people.sam.block(people.leo.id);
  await leo.picture('chats-access-ended');
}

export async function tourChats(stage: Stage, neighbourhood: Neighbourhood): Promise<void> {
  const sam = await Visitor.arrive(stage, neighbourhood.people.sam);
  sam.page.on('dialog', (dialog) => void dialog.accept());
  await sam.openTab('Chats');
  await sam.picture('chats-list');
  await sam.tap('Board games');

  await tourMessages(sam);
  await tourSending(sam);
  await tourLimitedChats(stage, neighbourhood);
}
