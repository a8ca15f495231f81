import {
  findInviteCode,
  inviteCodeSchema,
  newInviteSchema,
  pageQuerySchema,
} from '@stoopside/contract';
import { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { invalidInvitePage, invitePage } from '../../pages/invite';
import { parseInput } from '../../refusal';
import { createInvite, redeemInvite, revokeInvite } from './commands';
import { findInvitingCommunityName, listInvites, previewInvite } from './queries';

export function inviteRoutes(context: Context): Router {
  const router = Router();

  router.get('/communities/:id/invites', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listInvites(context, request.userId, pathId(request), query));
  });

  router.post('/communities/:id/invites', async (request, response) => {
    const input = parseInput(newInviteSchema, request.body);
    response.status(201).json(await createInvite(context, request.userId, pathId(request), input));
  });

  router.delete('/invites/:id', async (request, response) => {
    await revokeInvite(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.post('/invites/preview', async (request, response) => {
    const { code } = parseInput(inviteCodeSchema, request.body);
    response.json(await previewInvite(context, request.userId, code));
  });

  router.post('/invites/redeem', async (request, response) => {
    const { code } = parseInput(inviteCodeSchema, request.body);
    response.json(await redeemInvite(context, request.userId, code));
  });

  return router;
}

export function invitePageRoutes(context: Context): Router {
  return Router().get('/i/:code', async (request, response) => {
    const code = findInviteCode(request.params.code);
    const communityName = code && (await findInvitingCommunityName(context, code));
    if (code && communityName) response.send(invitePage(context.config, communityName, code));
    else response.status(404).send(invalidInvitePage());
  });
}
