import { codeRequestSchema, codeVerifySchema, socialSignInSchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { parseInput } from '../../refusal';
import { sendCode, signInWithCode } from './commands/codes';
import { signOut } from './commands/sessions';
import { signInWithProvider } from './commands/social';

export function addSignInRoutes(router: Router, context: Context): void {
  router.post('/auth/code/request', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await sendCode(context, email, request.ip ?? '');
    response.sendStatus(204);
  });

  router.post('/auth/code/verify', async (request, response) => {
    response.json(await signInWithCode(context, parseInput(codeVerifySchema, request.body)));
  });

  router.post('/auth/social', async (request, response) => {
    response.json(await signInWithProvider(context, parseInput(socialSignInSchema, request.body)));
  });
}

export function addSignOutRoutes(router: Router, context: Context): void {
  router.delete('/auth/session', async (request, response) => {
    await signOut(context, request);
    response.sendStatus(204);
  });
}
