import {
  buildDocument,
  createCommunity,
  createHang,
  eventually,
  gone,
  openApp,
  screen,
  shown,
  tap,
  testing,
} from '@stoopside/dev/app';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { fireEvent } from '@testing-library/react-native';

const PDF = buildDocument('pdf');

async function createHangWithRules() {
  const setup = await createHang({ guests: 1 });
  const { key } = await testing.uploadDocument(setup.host);
  await setup.host.call('POST', `/hangs/${setup.hang.id}/documents`, { key });
  return setup;
}

async function openHang(user) {
  const phone = await openApp(user);
  fireEvent.press(await shown('Coffee on the steps'));
  await shown('Rules.pdf');
  return phone;
}

async function addDocuments(phone, ...names) {
  phone.willPick(Object.fromEntries(names.map((name) => [name, PDF])));
  await tap('Add a document');
}

function hasDocuments(host, names) {
  return eventually(async () => {
    const [{ id }] = await host.list('/me/hangs');
    expect((await host.getHang(id)).documents.map(({ name }) => name)).toEqual(names);
  });
}

describe('on Hang detail', () => {
  it('a guest opens a document', async () => {
    const { guests } = await createHangWithRules();
    const phone = await openHang(guests[0]);

    fireEvent.press(await shown('Rules.pdf'));

    await eventually(() =>
      expect(phone.handedFiles).toMatchObject([{ to: 'viewer', name: 'Rules.pdf' }]),
    );
  });

  it("a removed document leaves a guest's phone", async () => {
    const { hang, host, guests } = await createHangWithRules();
    const phone = await openHang(guests[0]);
    fireEvent.press(await shown('Rules.pdf'));
    await eventually(() => expect(phone.handedFiles).toHaveLength(1));
    const [key] = await phone.files.listSaved();

    await host.call('DELETE', `/hangs/${hang.id}/documents/${key}`);

    await eventually(async () => expect(await phone.files.listSaved()).toEqual([]));
  });

  it('a guest can neither add nor remove one', async () => {
    const { guests } = await createHangWithRules();

    await openHang(guests[0]);

    expect(screen.queryByRole('button', { name: /Add a document|Remove Rules/ })).toBeNull();
  });

  it('the host adds as many as fit, and is told which did not', async () => {
    const { host } = await createHangWithRules();

    await addDocuments(await openHang(host), 'A.pdf', 'B.pdf', 'C.pdf');

    await shown('“C.pdf” was left out. A hang can have 3 documents.');
    await hasDocuments(host, ['A.pdf', 'B.pdf', 'Rules.pdf']);
  });

  it('the host can take back a wrong pick before guests get it', async () => {
    const { host } = await createHangWithRules();
    const phone = await openHang(host);
    phone.answersYes = false;

    await addDocuments(phone, 'Payslip.pdf');

    await eventually(() => expect(phone.questions[0].message).toContain('Payslip.pdf'));
    await eventually(() => expect(phone.files.held.size).toBe(0));
    await hasDocuments(host, ['Rules.pdf']);
  });

  it('the host removes one', async () => {
    const { host } = await createHangWithRules();
    await openHang(host);

    await tap('Remove Rules.pdf');

    await gone('Rules.pdf');
    await hasDocuments(host, []);
  });
});

describe('in Create hang', () => {
  async function openForm() {
    const { admin: host } = await createCommunity();
    const opened = await openAppBehindProxy(host);
    fireEvent.press(await shown('Start a hang'));
    return { ...opened, host };
  }

  it('picked documents go with the post', async () => {
    const { phone, host } = await openForm();
    await addDocuments(phone, 'A.pdf', 'B.pdf');
    await shown('B.pdf');

    await tap('Post hang');

    await hasDocuments(host, ['A.pdf', 'B.pdf']);
  });

  it('Post waits for an upload', async () => {
    const { phone, proxy } = await openForm();
    proxy.holdAt('POST /files');

    await addDocuments(phone, 'A.pdf');

    await shown(/^Uploading/);
    expect(screen.getByRole('button', { name: 'Post hang' })).toBeDisabled();
  });

  it('an upload can be cancelled', async () => {
    const { phone, proxy } = await openForm();
    proxy.holdAt('POST /files');
    await addDocuments(phone, 'A.pdf');

    await tap('Cancel A.pdf');

    await gone('A.pdf');
    expect(screen.getByRole('button', { name: 'Post hang' })).toBeEnabled();
  });

  it('a document that the server refuses gets its reason', async () => {
    const { phone } = await openForm();

    await addDocuments(phone, 'Fake.pptx');

    expect(await shown(/“Fake.pptx” is damaged/)).toBeOnTheScreen();
  });
});
