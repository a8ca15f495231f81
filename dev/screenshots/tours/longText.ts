/** The main screens, with every text at its longest. */
import { TEXT_LIMITS, type Range } from '@stoopside/contract';
import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument } from '../../testing';
import { Visitor, type Stage } from '../visitor';

function longest(start: string, { max }: Range): string {
  return start.padEnd(max, ' Wolfeschlegelsteinhausen and more');
}

async function lengthenEverything({ people, places, hangs }: Neighbourhood): Promise<void> {
  const { sam, noor, leo } = people;
  for (const person of Object.values(people)) {
    await person.changeAccount({
      displayName: longest(person.name, TEXT_LIMITS.displayName),
      bio: longest('Bio', TEXT_LIMITS.bio),
    });
  }
  await sam.call('PATCH', `/communities/${places.maple.id}`, {
    name: longest('Maple', TEXT_LIMITS.communityName),
  });
  await sam.editHang(hangs.games, {
    title: longest('Board games', TEXT_LIMITS.hangTitle),
    note: longest('Note', TEXT_LIMITS.hangNote),
    placeText: longest('Place', TEXT_LIMITS.placeText),
  });
  await noor.askToJoin(hangs.games, { note: longest('Please', TEXT_LIMITS.requestNote) });

  const { chatId } = await sam.openGroupChat(hangs.games);
  await leo.say(
    chatId,
    await leo.upload(`${longest('Rules', { min: 0, max: 246 })}.pdf`, buildDocument('pdf')),
  );
  await leo.say(chatId, `https://example.com/${'x'.repeat(80)}`);
}

export async function tourLongText(stage: Stage, neighbourhood: Neighbourhood): Promise<void> {
  await lengthenEverything(neighbourhood);
  const sam = await Visitor.arrive(stage, neighbourhood.people.sam);

  for (const tab of ['Communities', 'Crew', 'Chats', 'Activity']) {
    await sam.openTab(tab);
    await sam.picture(`long-${tab.toLowerCase()}`);
  }
  await sam.tap('Updates');
  await sam.picture('long-updates');
  await sam.tap(/^Back$/, /^Board games/);
  await sam.picture('long-hang');
  await sam.scrollTo('Approve');
  await sam.picture('long-hang-request');
  await sam.tap(/^Noor/);
  await sam.picture('long-profile');
  await sam.tap(/^Back$/, 'Edit');
  await sam.picture('long-edit');
  await sam.tap(/^Back$/, 'Open group chat');
  await sam.picture('long-chat');
}
