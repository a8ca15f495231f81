import {
  arrivalSchema,
  askSchema,
  boardQuerySchema,
  hangChangesSchema,
  hangListQuerySchema,
  HOST_DECISIONS,
  invitationsSchema,
  nearbyBoardQuerySchema,
  newHangSchema,
  optionalPositionQuerySchema,
} from '@stoopside/contract';
import { Router, type Request } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { parseInput } from '../../refusal';
import { decide } from './commands/decisions';
import { openGroupChat } from './commands/groupChat';
import { askToJoin, leaveHang, setArrival } from './commands/guests';
import { acceptInvitation, invite } from './commands/invitations';
import { createHang, editHang } from './commands/plan';
import { cancelHang, closeHang, reopenHang } from './commands/status';
import { getHang, type Visit } from './queries/detail';
import { listCommunityHangs, listMyBoard, listMyHangs, listNearbyBoard } from './queries/lists';

const COMMANDS_WITHOUT_INPUT = {
  close: closeHang,
  reopen: reopenHang,
  cancel: cancelHang,
  leave: leaveHang,
  accept: acceptInvitation,
  chat: openGroupChat,
};

function visitBy(request: Request): Visit {
  return { userId: request.userId, hangId: pathId(request) };
}

export function hangRoutes(context: Context): Router {
  const router = Router();

  router.get('/board/mine', async (request, response) => {
    const query = parseInput(boardQuerySchema, request.query);
    response.json(await listMyBoard(context, request.userId, query));
  });

  router.get('/board/nearby', async (request, response) => {
    const query = parseInput(nearbyBoardQuerySchema, request.query);
    response.json(await listNearbyBoard(context, request.userId, query));
  });

  router.get('/me/hangs', async (request, response) => {
    const query = parseInput(hangListQuerySchema, request.query);
    response.json(await listMyHangs(context, request.userId, query));
  });

  router.get('/communities/:id/hangs', async (request, response) => {
    const query = parseInput(hangListQuerySchema, request.query);
    response.json(await listCommunityHangs(context, request.userId, pathId(request), query));
  });

  router.post('/hangs', async (request, response) => {
    const input = parseInput(newHangSchema, request.body);
    response.status(201).json(await createHang(context, request.userId, input));
  });

  router.get('/hangs/:id', async (request, response) => {
    const position = parseInput(optionalPositionQuerySchema, request.query);
    response.json(await getHang(context, { ...visitBy(request), position }));
  });

  router.patch('/hangs/:id', async (request, response) => {
    const changes = parseInput(hangChangesSchema, request.body);
    response.json(await editHang(context, visitBy(request), changes));
  });

  router.post('/hangs/:id/requests', async (request, response) => {
    const { note, ...position } = parseInput(askSchema, request.body);
    response.json(await askToJoin(context, { ...visitBy(request), position }, note));
  });

  router.post('/hangs/:id/invitations', async (request, response) => {
    const { userIds } = parseInput(invitationsSchema, request.body);
    response.json(await invite(context, visitBy(request), userIds));
  });

  router.put('/hangs/:id/arrival', async (request, response) => {
    const { arrival } = parseInput(arrivalSchema, request.body);
    response.json(await setArrival(context, visitBy(request), arrival));
  });

  for (const [name, command] of Object.entries(COMMANDS_WITHOUT_INPUT)) {
    router.post(`/hangs/:id/${name}`, async (request, response) => {
      response.json(await command(context, visitBy(request)));
    });
  }

  for (const decision of HOST_DECISIONS) {
    router.post(`/hangs/:id/participants/:userId/${decision}`, async (request, response) => {
      response.json(await decide(context, visitBy(request), pathId(request, 'userId'), decision));
    });
  }

  return router;
}
