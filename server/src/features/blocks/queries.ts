import type { Page, PageQuery, Person } from '@stoopside/contract';
import { Block } from '../../db/models';
import { pageModelsBy, toModelPage, type Sort } from '../../db/paging';
import { presentBlockedPerson } from '../../presenters/blocks';

const NEWEST_FIRST: Sort = {
  by: 'createdAt',
  id: 'blockedId',
  type: 'timestamptz',
  descending: true,
};

export async function listBlocked(blockerId: string, query: PageQuery): Promise<Page<Person>> {
  const blocks = await Block.findAll({
    include: { association: 'blocked', attributes: [], where: { deletedAt: null } },
    ...pageModelsBy(NEWEST_FIRST, query, { blockerId }),
  });
  return toModelPage(blocks, NEWEST_FIRST, query, presentBlockedPerson);
}
