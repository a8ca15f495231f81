/** Weekly and private hangs, finding a time, and what keeps everyone told. */
import { HangParticipant } from '../../../server/src/db/models';
import type { Neighbourhood } from '../../server/sample/neighbourhood';
import { buildDocument } from '../../testing';
import { Visitor, type Stage } from '../visitor';

async function hostWeekly(stage: Stage, { people, hangs }: Neighbourhood): Promise<void> {
  const { key } = await people.leo.upload('Club ladder.xlsx', buildDocument('xlsx'));
  await people.leo.call('POST', `/hangs/${hangs.chess}/documents`, { key });

  const leo = await Visitor.arrive(stage, people.leo);
  leo.page.on('dialog', (dialog) => void dialog.accept());
  await leo.tap(/^Chess/, 'Tell guests');
  await leo.type('Message', "I'll bring two boards. Beginners are welcome.");
  await leo.picture('planning-tell-guests');
  await leo.tap(/^Send$/, 'Your guests were told', /^Back$/, /^Chess/);
  await leo.picture('planning-weekly');
  await leo.tap('Edit', 'Tomorrow');
  await leo.picture('planning-weekly-move');
  await leo.tap(/^Back$/, 'Cancel hang');
  await leo.picture('planning-weekly-cancel');
  await leo.tap('Skip this week');
  await leo.page.getByText('This week is skipped').scrollIntoViewIfNeeded();
  await leo.picture('planning-weekly-skipped');
}

async function findTime(stage: Stage, { people }: Neighbourhood): Promise<void> {
  const maya = await Visitor.arrive(stage, people.maya);
  await maya.tap('My hangs');
  await maya.scrollTo(/^Dinner/);
  await maya.picture('planning-find-time-card');
  await maya.tap(/^Dinner/);
  await maya.picture('planning-find-time-guest');
  await maya.tap('2 can');
  await maya.picture('planning-find-time-answered');

  const sam = await Visitor.arrive(stage, people.sam);
  await sam.tap('My hangs', /^Dinner/);
  await sam.picture('planning-find-time-host');
  await sam.scrollTo('Tell guests');
  await sam.picture('planning-find-time-host-end');

  await sam.openTab('Crew');
  await sam.tap('Plan a hang with your Crew', 'Invite your Crew', 'Leo', 'Maya', 'Invite 2');
  await sam.tap(/^Find a time$/, 'Add a time');
  await sam.picture('planning-find-time-form');
  await sam.scrollTo('The community');
  await sam.picture('planning-audience');
}

async function confirmSeat(stage: Stage, { people, hangs }: Neighbourhood): Promise<void> {
  // The server asks only guests who have had their seat for days.
  await HangParticipant.update(
    { confirmation: 'asked' },
    { where: { hangId: hangs.drinks, userId: people.kai.id } },
  );
  const kai = await Visitor.arrive(stage, people.kai);
  await kai.tap(/^Rooftop drinks/);
  await kai.picture('planning-still-coming');
  await kai.tap("I'm coming");

  const noor = await Visitor.arrive(stage, people.noor);
  await noor.tap(/^Rooftop drinks/);
  await noor.scrollTo('Remove Kai');
  await noor.picture('planning-confirmed');

  await people.noor.block(people.kai.id);
  await kai.picture('planning-not-found');
}

export async function tourPlanning(stage: Stage, neighbourhood: Neighbourhood): Promise<void> {
  await hostWeekly(stage, neighbourhood);
  await findTime(stage, neighbourhood);
  await confirmSeat(stage, neighbourhood);
}
