import { pageQuerySchema, presenceSchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { parseInput } from '../../refusal';
import { endPresence, showOnMap } from './commands';
import { getMyPresence, listVisiblePeople } from './queries';

export function addPresenceRoutes(router: Router, context: Context): void {
  router.get('/presence', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listVisiblePeople(context, request.userId, query));
  });

  router.get('/me/presence', async (request, response) => {
    response.json(await getMyPresence(context, request.userId));
  });

  router.put('/presence', async (request, response) => {
    response.json(
      await showOnMap(context, request.userId, parseInput(presenceSchema, request.body)),
    );
  });

  router.delete('/presence', async (request, response) => {
    await endPresence(context, request.userId);
    response.sendStatus(204);
  });
}
