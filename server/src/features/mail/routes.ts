import { emailSettingsChangesSchema } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { expiredUnsubscribePage, unsubscribedPage, unsubscribePage } from '../../pages/unsubscribe';
import { readEmailSettings } from '../../policies/mail';
import { parseInput } from '../../refusal';
import { changeEmailSettings, findEmailByToken, unsubscribe } from './settings';

export function addEmailSettingsRoutes(router: Router, context: Context): void {
  router.get('/me/email-settings', async (request, response) => {
    response.json(await readEmailSettings(request.userId));
  });

  router.patch('/me/email-settings', async (request, response) => {
    const changes = parseInput(emailSettingsChangesSchema, request.body);
    response.json(await changeEmailSettings(context, request.userId, changes));
  });
}

/** These need no sign-in. A mail provider's POST carries a form, which is not read. */
export function addUnsubscribeRoutes(router: Router, context: Context): void {
  // Mail scanners open links, so a GET only asks.
  router.get('/unsubscribe/:token', async (request, response) => {
    const email = await findEmailByToken(request.params.token);
    if (email) response.send(unsubscribePage(email));
    else response.status(404).send(expiredUnsubscribePage());
  });

  router.post('/unsubscribe/:token', async (request, response) => {
    const email = await findEmailByToken(request.params.token);
    if (!email) {
      response.status(404).send(expiredUnsubscribePage());
      return;
    }
    await unsubscribe(context, email);
    response.send(unsubscribedPage(email));
  });
}
