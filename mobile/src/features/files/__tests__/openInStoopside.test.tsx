import { Blob } from 'node:buffer';
import { URL } from 'node:url';
import {
  buildDocument,
  createCommunity,
  openApp,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { delivered } from '@stoopside/dev/app/chatting';

function handIn(phone, name) {
  const uri = URL.createObjectURL(new Blob([buildDocument('pdf')]));
  phone.files.handIn({ uri, name, release: () => URL.revokeObjectURL(uri) });
}

describe('a document from another app', () => {
  it('goes to the chosen chat at Send', async () => {
    const { community, admin } = await createCommunity();

    handIn(await openApp(admin), 'Lease.pdf');
    await shown('Lease.pdf');
    await tap('Maple Court');
    await tap(/^Send$/);

    await delivered(admin, community.chatId, ['Lease.pdf']);
  });

  it('waits through sign-in', async () => {
    const { admin } = await createCommunity();
    handIn(await openApp(null), 'Lease.pdf');

    await typeInto('E-mail', admin.email);
    await tap('Send me a code');
    await shown('Check your e-mail');
    await typeInto('6-digit code', server.mailbox.latestCodeFor(admin.email));

    expect(await shown('Lease.pdf')).toBeOnTheScreen();
  });

  it('is refused with the reason if it is a .zip', async () => {
    const { admin } = await createCommunity();

    handIn(await openApp(admin), 'Photos.zip');

    expect(await shown(/“Photos.zip” is not a type that can be sent/)).toBeOnTheScreen();
  });
});
