import {
  createHang,
  eventually,
  gone,
  openApp,
  openTab,
  screen,
  server,
  shown,
  tap,
  testing,
  typeInto,
} from '@stoopside/dev/app';
import { delivered } from '@stoopside/dev/app/chatting';
import { stored, storedText } from '@stoopside/dev/app/storage';

/** I host a hang, and have sent a spreadsheet. The admin has sent a PDF. */
async function createFiles() {
  const { community, hang, admin, host: me } = await createHang();
  const direct = await me.openDirectChat(admin.id);
  const rules = await testing.sendDocument(admin, community.chatId, 'Règles.pdf');
  await testing.sendDocument(me, direct.id, 'Rota.xlsx');
  return { chatId: community.chatId, hang, admin, me, rules };
}

async function openFiles(setup) {
  await openApp(setup.me);
  await openTab('Chats');
  await tap(/^Files$/);
  await shown(/KB · You/);
  return setup;
}

describe('Files', () => {
  it('says who sent a file and where', async () => {
    const { admin } = await openFiles(await createFiles());

    expect(await shown(new RegExp(`${admin.name} · .* Maple Court`))).toBeOnTheScreen();
  });

  it('is searched by name', async () => {
    await openFiles(await createFiles());

    await typeInto('Search by name', 'regl');

    await gone('Rota.xlsx');
    expect(screen.getByText('Règles.pdf')).toBeOnTheScreen();
  });

  it('is filtered by type', async () => {
    await openFiles(await createFiles());

    await tap('Excel');

    await gone('Règles.pdf');
    expect(screen.getByText('Rota.xlsx')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openFiles(await createFiles());

    await tap('Word');

    expect(await shown('No files match')).toBeOnTheScreen();
  });

  it('takes in a new file while it is open', async () => {
    const { admin, chatId } = await openFiles(await createFiles());

    await testing.sendDocument(admin, chatId, 'Bins.txt');

    expect(await shown('Bins.txt')).toBeOnTheScreen();
  });

  it('drops a deleted file while it is open', async () => {
    const { admin, rules } = await openFiles(await createFiles());

    await admin.call('DELETE', `/messages/${rules.id}`);

    await eventually(() => expect(screen.queryAllByText('Règles.pdf').length).toBe(0));
  });

  it('keeps nothing in storage of a file that is deleted after it was closed', async () => {
    const { admin, rules } = await openFiles(await createFiles());
    await tap('Back');
    await stored('"myFiles"');

    await admin.call('DELETE', `/messages/${rules.id}`);

    await eventually(async () => expect(await storedText()).not.toContain('Règles.pdf'));
  });

  it('shows a file of a type that only a newer server knows', async () => {
    const setup = await createFiles();
    const { key } = setup.rules.attachment;
    await server.context.db.models.StoredFile.update({ name: 'Plan.odt' }, { where: { key } });

    await openFiles(setup);

    expect(await shown('Plan.odt')).toBeOnTheScreen();
  });
});

describe('a file of my own', () => {
  it('is the only kind that offers more than Share', async () => {
    await openFiles(await createFiles());

    expect(screen.getByRole('button', { name: /^More for/ })).toHaveAccessibleName(
      'More for Rota.xlsx',
    );
  });

  it('can be sent to another chat', async () => {
    const { admin, chatId } = await openFiles(await createFiles());

    await tap('More for Rota.xlsx');
    await tap('Send to a chat');
    await tap('Maple Court');
    await tap(/^Send$/);

    await delivered(admin, chatId, ['Règles.pdf', 'Rota.xlsx']);
  });

  it('can be added to a hang that I host', async () => {
    const { me, hang } = await openFiles(await createFiles());

    await tap('More for Rota.xlsx');
    await tap(`Add to ${hang.title}`);

    await shown(`Added to ${hang.title}`);
    expect(await me.getHang(hang.id)).toMatchObject({ documents: [{ name: 'Rota.xlsx' }] });
  });
});
