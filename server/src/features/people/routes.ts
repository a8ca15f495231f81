import { connectionsQuerySchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { parseInput } from '../../refusal';
import { getProfile, listConnections } from './queries';

export function addPeopleRoutes(router: Router, context: Context): void {
  router.get('/users/:id', async (request, response) => {
    response.json(await getProfile(context, request.userId, pathId(request)));
  });

  router.get('/connections', async (request, response) => {
    const query = parseInput(connectionsQuerySchema, request.query);
    response.json(await listConnections(context, request.userId, query));
  });
}
