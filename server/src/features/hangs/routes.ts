import {
  arrivalSchema,
  askSchema,
  availabilitySchema,
  boardQuerySchema,
  cancellationSchema,
  fileKeySchema,
  hangChangesSchema,
  hangListQuerySchema,
  hostedHangsQuerySchema,
  invitationsSchema,
  nearbyBoardQuerySchema,
  newAnnouncementSchema,
  newHangSchema,
  optionalPositionQuerySchema,
  pageQuerySchema,
  pickedTimeSchema,
  weeklySchema,
} from '@stoopside/contract';
import type { Request, Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { sendCreated } from '../../http/sendCreated';
import { parseInput } from '../../refusal';
import { tellGuests } from './commands/announcements';
import { decide } from './commands/decisions';
import { addHangDocument, removeHangDocument } from './commands/documents';
import { editHang } from './commands/editing';
import { pickTime, setAvailability } from './commands/findingTime';
import { openGroupChat } from './commands/groupChat';
import { askToJoin, leaveHang, setArrival } from './commands/guests';
import { acceptInvitation, invite } from './commands/invitations';
import { createHang } from './commands/posting';
import { cancelHang, closeHang, reopenHang } from './commands/status';
import { confirmComing } from './commands/stillComing';
import { startWeekly, stopWeekly } from './commands/weekly';
import { getHang } from './queries/detail';
import {
  listCommunityHangs,
  listHangsTogether,
  listHostedHangs,
  listMyBoard,
  listMyHangs,
  listNearbyBoard,
} from './queries/lists';
import type { HangLookup } from './queries/visibleHangs';

function lookupFor(request: Request): HangLookup {
  return { userId: request.userId, hangId: pathId(request) };
}

function addReadRoutes(router: Router, context: Context): void {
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

  router.get('/users/:id/hangs', async (request, response) => {
    const query = parseInput(hostedHangsQuerySchema, request.query);
    response.json(await listHostedHangs(context, request.userId, pathId(request), query));
  });

  router.get('/users/:id/hangs-together', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listHangsTogether(context, request.userId, pathId(request), query));
  });

  router.get('/hangs/:id', async (request, response) => {
    const position = parseInput(optionalPositionQuerySchema, request.query);
    response.json(await getHang(context, { ...lookupFor(request), position }));
  });
}

function addHostRoutes(router: Router, context: Context): void {
  router.post('/hangs', async (request, response) => {
    const input = parseInput(newHangSchema, request.body);
    sendCreated(response, await createHang(context, request.userId, input));
  });

  router.patch('/hangs/:id', async (request, response) => {
    const changes = parseInput(hangChangesSchema, request.body);
    response.json(await editHang(context, lookupFor(request), changes));
  });

  router.post('/hangs/:id/close', async (request, response) => {
    response.json(await closeHang(context, lookupFor(request)));
  });

  router.post('/hangs/:id/reopen', async (request, response) => {
    response.json(await reopenHang(context, lookupFor(request)));
  });

  router.post('/hangs/:id/cancel', async (request, response) => {
    const cancellation = parseInput(cancellationSchema, request.body);
    response.json(await cancelHang(context, lookupFor(request), cancellation));
  });

  router.post('/hangs/:id/chat', async (request, response) => {
    response.json(await openGroupChat(context, lookupFor(request)));
  });

  router.post('/hangs/:id/announcements', async (request, response) => {
    const announcement = parseInput(newAnnouncementSchema, request.body);
    sendCreated(response, await tellGuests(context, lookupFor(request), announcement), 200);
  });

  router.put('/hangs/:id/weekly', async (request, response) => {
    const input = parseInput(weeklySchema, request.body);
    response.json(await startWeekly(context, lookupFor(request), input));
  });

  router.delete('/hangs/:id/weekly', async (request, response) => {
    response.json(await stopWeekly(context, lookupFor(request)));
  });

  router.post('/hangs/:id/time', async (request, response) => {
    const { startsAt } = parseInput(pickedTimeSchema, request.body);
    response.json(await pickTime(context, lookupFor(request), startsAt));
  });

  router.post('/hangs/:id/documents', async (request, response) => {
    const { key } = parseInput(fileKeySchema, request.body);
    response.json(await addHangDocument(context, lookupFor(request), key));
  });

  router.delete('/hangs/:id/documents/:key', async (request, response) => {
    response.json(await removeHangDocument(context, lookupFor(request), pathId(request, 'key')));
  });

  router.post('/hangs/:id/invitations', async (request, response) => {
    const { userIds } = parseInput(invitationsSchema, request.body);
    response.json(await invite(context, lookupFor(request), userIds));
  });

  router.post('/hangs/:id/participants/:userId/approve', async (request, response) => {
    response.json(await decide(context, lookupFor(request), pathId(request, 'userId'), 'approve'));
  });

  router.post('/hangs/:id/participants/:userId/decline', async (request, response) => {
    response.json(await decide(context, lookupFor(request), pathId(request, 'userId'), 'decline'));
  });

  router.post('/hangs/:id/participants/:userId/waitlist', async (request, response) => {
    response.json(await decide(context, lookupFor(request), pathId(request, 'userId'), 'waitlist'));
  });

  router.post('/hangs/:id/participants/:userId/remove', async (request, response) => {
    response.json(await decide(context, lookupFor(request), pathId(request, 'userId'), 'remove'));
  });
}

function addGuestRoutes(router: Router, context: Context): void {
  router.post('/hangs/:id/requests', async (request, response) => {
    const { note, ...position } = parseInput(askSchema, request.body);
    response.json(await askToJoin(context, { ...lookupFor(request), position }, note));
  });

  router.post('/hangs/:id/accept', async (request, response) => {
    response.json(await acceptInvitation(context, lookupFor(request)));
  });

  router.post('/hangs/:id/leave', async (request, response) => {
    response.json(await leaveHang(context, lookupFor(request)));
  });

  router.post('/hangs/:id/confirm', async (request, response) => {
    response.json(await confirmComing(context, lookupFor(request)));
  });

  router.put('/hangs/:id/availability', async (request, response) => {
    const { times } = parseInput(availabilitySchema, request.body);
    response.json(await setAvailability(context, lookupFor(request), times));
  });

  router.put('/hangs/:id/arrival', async (request, response) => {
    const { arrival } = parseInput(arrivalSchema, request.body);
    response.json(await setArrival(context, lookupFor(request), arrival));
  });
}

export function addHangRoutes(router: Router, context: Context): void {
  addReadRoutes(router, context);
  addHostRoutes(router, context);
  addGuestRoutes(router, context);
}
