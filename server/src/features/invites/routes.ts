import {
  findInviteCode,
  inviteCodeSchema,
  newInviteSchema,
  pageQuerySchema,
} from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { sendCreated } from '../../http/sendCreated';
import { invalidInvitePage, invitePage } from '../../pages/invite';
import { posterPage } from '../../pages/poster';
import { presentInvite } from '../../presenters/invites';
import { parseInput } from '../../refusal';
import {
  createInvite,
  findOrCreatePosterLink,
  findOrCreateShareLink,
  redeemInvite,
  revokeInvite,
} from './commands';
import { findValidLink, listInvites, previewInvite } from './queries';

export function addInviteRoutes(router: Router, context: Context): void {
  router.get('/communities/:id/invites', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listInvites(context, request.userId, pathId(request), query));
  });

  router.post('/communities/:id/invites', async (request, response) => {
    const input = parseInput(newInviteSchema, request.body);
    sendCreated(response, await createInvite(context, request.userId, pathId(request), input));
  });

  router.post('/communities/:id/invites/share', async (request, response) => {
    response.json(await findOrCreateShareLink(context, request.userId, pathId(request)));
  });

  router.post('/communities/:id/invites/poster', async (request, response) => {
    response.json(await findOrCreatePosterLink(context, request.userId, pathId(request)));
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
}

export function addInvitePageRoutes(router: Router, context: Context): void {
  router.get('/i/:code', async (request, response) => {
    const code = findInviteCode(request.params.code);
    const link = code && (await findValidLink(context, code));
    if (link) response.send(invitePage(context.config, link.community.name, link.code));
    else response.status(404).send(invalidInvitePage(code));
  });

  router.get('/i/:code/poster', async (request, response) => {
    const code = findInviteCode(request.params.code);
    const link = code && (await findValidLink(context, code));
    if (link) response.send(await posterPage(link.community.name, presentInvite(context, link)));
    else response.status(404).send(invalidInvitePage(code));
  });
}
