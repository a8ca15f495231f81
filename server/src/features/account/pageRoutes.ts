import { codeRequestSchema, codeVerifySchema, ERROR_STATUS } from '@stoopside/contract';
import { urlencoded, type Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../context';
import { explainError } from '../../explainError';
import { renderCodeStep, renderEmailStep, renderOutcome } from '../../pages/deleteAccount';
import { parseInput } from '../../refusal';
import { sendCode } from '../auth/commands/codes';
import { deleteAccountWithCode } from './commands/deletion';

/** The fields as they were typed, so that a page can show them again. */
const formSchema = z.object({ email: z.string().default(''), code: z.string().optional() });

/** Deleting an account without the app. It needs an e-mailed code, and no sign-in. */
export function addDeleteAccountPageRoutes(router: Router, context: Context): void {
  router.get('/delete-account', (_request, response) => {
    response.send(renderEmailStep());
  });

  router.post('/delete-account', urlencoded(), async (request, response) => {
    const form = parseInput(formSchema, request.body);
    const isEmailStep = form.code === undefined;
    try {
      if (isEmailStep) {
        await sendCode(context, parseInput(codeRequestSchema, form).email, request.ip ?? '');
        response.send(renderCodeStep(form.email));
      } else {
        const wasDeleted = await deleteAccountWithCode(context, parseInput(codeVerifySchema, form));
        response.send(renderOutcome(form.email, wasDeleted));
      }
    } catch (error) {
      const { code, message } = explainError(error, context.log);
      const renderStep = isEmailStep ? renderEmailStep : renderCodeStep;
      response.status(ERROR_STATUS[code]).send(renderStep(form.email, message));
    }
  });
}
