import { pageQuerySchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { parseInput } from '../../refusal';
import { blockUser, unblockUser } from './commands';
import { listBlocked } from './queries';

export function addBlockRoutes(router: Router, context: Context): void {
  router.get('/blocks', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listBlocked(request.userId, query));
  });

  router.put('/blocks/:id', async (request, response) => {
    await blockUser(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.delete('/blocks/:id', async (request, response) => {
    await unblockUser(context, request.userId, pathId(request));
    response.sendStatus(204);
  });
}
