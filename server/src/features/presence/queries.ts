import type { MyPresence, Page, PageQuery, VisiblePerson } from '@stoopside/contract';
import { literal, Op } from 'sequelize';
import type { Context } from '../../context';
import { Presence } from '../../db/models';
import { pageModelsBy, toModelPage, type Sort } from '../../db/paging';
import { mapViewersOf } from '../../policies/presence';
import { presentVisiblePerson } from '../../presenters/presence';

const BY_USER: Sort = { by: 'userId', id: 'userId', type: 'uuid' };

export async function listVisiblePeople(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<VisiblePerson>> {
  const where = { userId: { [Op.in]: literal(`(${mapViewersOf('$viewerId')})`) } };
  const presences = await Presence.scope({ method: ['visibleAt', context.clock.now()] }).findAll({
    include: 'user',
    ...pageModelsBy(BY_USER, query, where, { viewerId }),
  });
  return toModelPage(presences, BY_USER, query, (presence) =>
    presentVisiblePerson(context, presence.user, presence),
  );
}

export async function getMyPresence(context: Context, userId: string): Promise<MyPresence> {
  const presence = await Presence.scope({ method: ['visibleAt', context.clock.now()] }).findOne({
    where: { userId },
    include: 'user',
  });
  return { presence: presence && presentVisiblePerson(context, presence.user, presence) };
}
