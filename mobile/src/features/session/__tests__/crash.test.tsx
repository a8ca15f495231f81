import { createUser, openApp, openTab, shown, tap } from '@stoopside/dev/app';

describe('a screen that crashes', () => {
  const fault = new Error('The map broke');

  function BrokenMap(): never {
    throw fault;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported, and "Try again" brings the app back', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const phone = await openApp(await createUser(), { phone: { MapCanvas: BrokenMap } });
    await openTab('Map');

    await tap('Try again');

    await shown('Find your community');
    expect(phone.crashes).toEqual([fault]);
  });
});
