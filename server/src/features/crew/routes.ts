import { crewQuerySchema, suggestionsQuerySchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { parseInput } from '../../refusal';
import {
  addToCrew,
  dismissSuggestion,
  removeFromCrew,
  undoDismissal,
  undoRemoval,
} from './commands';
import { listCrew, listSuggestions } from './queries';

export function addCrewRoutes(router: Router, context: Context): void {
  router.get('/crew', async (request, response) => {
    const query = parseInput(crewQuerySchema, request.query);
    response.json(await listCrew(context, request.userId, query));
  });

  router.get('/crew/suggestions', async (request, response) => {
    const query = parseInput(suggestionsQuerySchema, request.query);
    response.json(await listSuggestions(context, request.userId, query));
  });

  router.delete('/crew/suggestions/:id', async (request, response) => {
    await dismissSuggestion(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.post('/crew/suggestions/:id/restore', async (request, response) => {
    await undoDismissal(request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.put('/crew/:id', async (request, response) => {
    await addToCrew(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.delete('/crew/:id', async (request, response) => {
    await removeFromCrew(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.post('/crew/:id/restore', async (request, response) => {
    await undoRemoval(context, request.userId, pathId(request));
    response.sendStatus(204);
  });
}
