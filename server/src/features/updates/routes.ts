import { pageQuerySchema, updatesReadSchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { parseInput } from '../../refusal';
import { markUpdatesRead } from './commands';
import { listUpdates } from './queries';

export function addUpdateRoutes(router: Router, context: Context): void {
  router.get('/updates', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listUpdates(context, request.userId, query));
  });

  router.put('/updates/read', async (request, response) => {
    const { upTo } = parseInput(updatesReadSchema, request.body);
    await markUpdatesRead(context, request.userId, upTo);
    response.sendStatus(204);
  });
}
