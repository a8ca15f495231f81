import {
  communityChangesSchema,
  communityNotificationsSchema,
  joinSchema,
  mapQuerySchema,
  memberSearchSchema,
  membersQuerySchema,
  nearbyCommunitiesQuerySchema,
  newCommunitySchema,
  pageQuerySchema,
  roleChangeSchema,
} from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { sendCreated } from '../../http/sendCreated';
import { parseInput } from '../../refusal';
import { joinCommunity } from './commands/joining';
import { leaveCommunity, removeMember } from './commands/leaving';
import { createCommunity, deleteCommunity, editCommunity } from './commands/lifecycle';
import { setNotifyNewHangs } from './commands/notifications';
import { changeRole } from './commands/roles';
import {
  getCommunity,
  listCommunitiesIn,
  listMyCommunities,
  listNearestCommunities,
} from './queries/communities';
import { listFormerMembers, listMembers, listMembersForAdmin } from './queries/members';

export function addCommunityRoutes(router: Router, context: Context): void {
  router.get('/communities', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listMyCommunities(context, request.userId, query));
  });

  router.get('/communities/map', async (request, response) => {
    const query = parseInput(mapQuerySchema, request.query);
    response.json(await listCommunitiesIn(context, request.userId, query));
  });

  router.get('/communities/nearby', async (request, response) => {
    const query = parseInput(nearbyCommunitiesQuerySchema, request.query);
    response.json(await listNearestCommunities(context, request.userId, query));
  });

  router.post('/communities', async (request, response) => {
    const input = parseInput(newCommunitySchema, request.body);
    sendCreated(response, await createCommunity(context, request.userId, input));
  });

  router.get('/communities/:id', async (request, response) => {
    response.json(await getCommunity(context, request.userId, pathId(request)));
  });

  router.patch('/communities/:id', async (request, response) => {
    const changes = parseInput(communityChangesSchema, request.body);
    response.json(await editCommunity(context, request.userId, pathId(request), changes));
  });

  router.delete('/communities/:id', async (request, response) => {
    await deleteCommunity(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.post('/communities/:id/join', async (request, response) => {
    const input = parseInput(joinSchema, request.body);
    response.json(await joinCommunity(context, request.userId, pathId(request), input));
  });

  router.post('/communities/:id/leave', async (request, response) => {
    await leaveCommunity(context, request.userId, pathId(request));
    response.sendStatus(204);
  });

  router.put('/communities/:id/notifications', async (request, response) => {
    const { newHangs } = parseInput(communityNotificationsSchema, request.body);
    response.json(await setNotifyNewHangs(context, request.userId, pathId(request), newHangs));
  });

  router.get('/communities/:id/members', async (request, response) => {
    const query = parseInput(membersQuerySchema, request.query);
    const list = query.moderation ? listMembersForAdmin : listMembers;
    response.json(await list(context, request.userId, pathId(request), query));
  });

  router.get('/communities/:id/former-members', async (request, response) => {
    const query = parseInput(memberSearchSchema, request.query);
    response.json(await listFormerMembers(context, request.userId, pathId(request), query));
  });

  router.patch('/communities/:id/members/:userId', async (request, response) => {
    const { role } = parseInput(roleChangeSchema, request.body);
    const change = { communityId: pathId(request), userId: pathId(request, 'userId'), role };
    response.json(await changeRole(context, request.userId, change));
  });

  router.delete('/communities/:id/members/:userId', async (request, response) => {
    await removeMember(context, request.userId, pathId(request), pathId(request, 'userId'));
    response.sendStatus(204);
  });
}
