/** A sample neighbourhood, made through the API as its people would have made it. */
import type { Context } from '../../../server/src/context';
import { MailItem } from '../../../server/src/db/models';
import { buildDocument } from '../../testing/documents';
import { createPeople, createPlaces, type People, type Places } from './cast';
import { createHangs, type Hangs } from './hangs';

export interface Neighbourhood {
  people: People;
  places: Places;
  hangs: Hangs;
}

async function fillChats({
  people: { sam, maya, priya, leo, noor },
  places,
  hangs,
}: Neighbourhood): Promise<void> {
  await noor.say(places.foundry.chatId, 'The roof terrace is open again from tomorrow.');

  const building = places.maple.chatId;
  await leo.say(building, 'Has anyone seen a parcel for 1B?');
  await sam.say(building, "It's behind the big fern in the lobby.");
  const recycling = buildDocument('docx', 'Paper on Mondays. Glass and metal on Thursdays.');
  const notice = await maya.say(building, await maya.upload('Recycling days.docx', recycling));
  await sam.call('PUT', `/messages/${notice.id}/pin`);

  const direct = await maya.openDirectChat(sam.id);
  await maya.say(direct.id, 'Thanks for watering the plants!');

  const { chatId } = await sam.openGroupChat(hangs.games);
  await priya.say(chatId, 'Which game are we starting with?');
  await sam.say(chatId, 'Something quick first. Does anyone have the rules?');
  await leo.say(
    chatId,
    await leo.upload('House rules.pdf', buildDocument('pdf', 'The winner makes the tea.')),
  );
  await priya.say(
    chatId,
    await priya.upload('Scores.xlsx', buildDocument('xlsx', 'Priya 12, Leo 9, Sam 4')),
  );
}

export async function seedNeighbourhood(context: Context, url: string): Promise<Neighbourhood> {
  const people = await createPeople(context, url);
  const places = await createPlaces(people);
  const neighbourhood = { people, places, hangs: await createHangs(people, places) };

  const { sam, leo, maya, noor, priya } = people;
  for (const friend of [leo, maya, noor, priya]) await sam.addToCrew(friend.id);
  await fillChats(neighbourhood);
  await context.background.settled();
  // Otherwise news of all this would fill the development inbox two minutes later.
  await MailItem.destroy({ where: {} });
  return neighbourhood;
}
