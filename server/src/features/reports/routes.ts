import {
  newReportSchema,
  pageQuerySchema,
  reportSubjectSchema,
  resolveReportSchema,
} from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { pathId } from '../../http/pathId';
import { sendCreated } from '../../http/sendCreated';
import { parseInput } from '../../refusal';
import { createReport, resolveReport } from './commands';
import { getAudience, listReports } from './queries';

export function addReportRoutes(router: Router, context: Context): void {
  router.get('/reports/audience', async (request, response) => {
    const subject = parseInput(reportSubjectSchema, request.query);
    response.json(await getAudience(context, request.userId, subject));
  });

  router.post('/reports', async (request, response) => {
    const input = parseInput(newReportSchema, request.body);
    sendCreated(response, await createReport(context, request.userId, input));
  });

  router.get('/communities/:id/reports', async (request, response) => {
    const query = parseInput(pageQuerySchema, request.query);
    response.json(await listReports(context, request.userId, pathId(request), query));
  });

  router.post('/reports/:id/resolve', async (request, response) => {
    const { hideMessage } = parseInput(resolveReportSchema, request.body);
    await resolveReport(context, request.userId, pathId(request), hideMessage);
    response.sendStatus(204);
  });
}
