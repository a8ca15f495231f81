import {
  chatReadSchema,
  directChatSchema,
  messagesQuerySchema,
  pageQuerySchema,
} from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { parseInput } from '../../refusal';
import { deleteMessage } from './commands/deletion';
import { openDirectChat } from './commands/directChat';
import { pinMessage, unpinMessage } from './commands/pins';
import { markRead, setMuted } from './commands/reading';
import { getChat, listChats } from './queries/chats';
import { listFiles, listMessages } from './queries/messages';
import { listPins } from './queries/pins';

export function addChatRoutes(router: Router, context: Context): void {
  router.get('/chats', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listChats(context, request.userId, query));
  });

  router.post('/chats/direct', async (request, response) => {
    const { userId } = parseInput(directChatSchema, request.body);
    response.json(await openDirectChat(context, request.userId, userId));
  });

  router.get('/chats/:id', async (request, response) => {
    response.json(await getChat(context, request.userId, pathId(request)));
  });

  router.get('/chats/:id/messages', async (request, response) => {
    const query = parseInput(messagesQuerySchema, request.query);
    response.json(await listMessages(context, request.userId, pathId(request), query));
  });

  router.get('/chats/:id/files', async (request, response) => {
    const query = parseInput(messagesQuerySchema, request.query);
    response.json(await listFiles(context, request.userId, pathId(request), query));
  });

  router.put('/chats/:id/read', async (request, response) => {
    const { seq } = parseInput(chatReadSchema, request.body);
    await markRead(context, request.userId, pathId(request), seq);
    response.sendStatus(204);
  });

  router.put('/chats/:id/mute', async (request, response) => {
    response.json(await setMuted(context, request.userId, pathId(request), true));
  });

  router.delete('/chats/:id/mute', async (request, response) => {
    response.json(await setMuted(context, request.userId, pathId(request), false));
  });

  router.get('/chats/:id/pins', async (request, response) => {
    response.json(await listPins(context, request.userId, pathId(request)));
  });

  router.put('/messages/:id/pin', async (request, response) => {
    response.json(await pinMessage(context, request.userId, pathId(request)));
  });

  router.delete('/messages/:id/pin', async (request, response) => {
    response.json(await unpinMessage(context, request.userId, pathId(request)));
  });

  router.delete('/messages/:id', async (request, response) => {
    response.json(await deleteMessage(context, request.userId, pathId(request)));
  });
}
