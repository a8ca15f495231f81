import { createCommunity, createHang, setSwitch, shown, tap } from '@stoopside/dev/app';
import { openAppNow, openMyHang, postAndRead } from './hangSteps';

async function openNewHang() {
  const { admin: host } = await createCommunity({ placeType: 'apartment' });
  const phone = await openAppNow(host);
  await tap('New hang');
  await shown('What are you up for?');
  return { host, phone };
}

it('says at the place field who will see it', async () => {
  await openNewHang();

  expect(await shown('Only people with a seat or an invitation see the place.')).toBeOnTheScreen();
});

it.each([true, false])('asks about Nearby at the first post, and takes %s', async (answer) => {
  const { host, phone } = await openNewHang();
  phone.answersYes = answer;

  expect(await postAndRead(host)).toMatchObject([{ showNearby: answer }]);
  expect(phone.questions).toMatchObject([{ title: 'Show it to people nearby?' }]);
});

it('does not ask a host who has just chosen the audience', async () => {
  const { host, phone } = await openNewHang();

  await tap('The community');

  expect(await postAndRead(host)).toMatchObject([{ showNearby: false }]);
  expect(phone.questions).toEqual([]);
});

it('starts a later hang from the last answer, without asking again', async () => {
  const { host, phone } = await openNewHang();
  await postAndRead(host);
  await tap('Back');

  await tap('New hang');
  await shown('Visible to Maple Court and anyone within 5 km');

  expect(await postAndRead(host)).toMatchObject([{ showNearby: true }, { showNearby: true }]);
  expect(phone.questions).toHaveLength(1);
});

it('asks about Nearby when a hang that shows there by default is made weekly', async () => {
  const { hang, host } = await createHang();
  const phone = await openMyHang(host);
  phone.answersYes = false;

  await setSwitch('Every week', true);

  await shown(/· Weekly$/);
  expect(await host.getHang(hang.id)).toMatchObject({ showNearby: false });
});
