import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { addDeleteAccountPageRoutes } from './features/account/pageRoutes';
import { addAccountRoutes, addPhotoRoutes } from './features/account/routes';
import { addSignInRoutes, addSignOutRoutes } from './features/auth/routes';
import { addBlockRoutes } from './features/blocks/routes';
import { addChatRoutes } from './features/chats/routes';
import { addCommunityRoutes } from './features/communities/routes';
import { addCrewRoutes } from './features/crew/routes';
import { addFileRoutes } from './features/files/routes';
import { addHangRoutes } from './features/hangs/routes';
import { addInvitePageRoutes, addInviteRoutes } from './features/invites/routes';
import { addLinkPageRoutes } from './features/links/routes';
import { addEmailSettingsRoutes, addUnsubscribeRoutes } from './features/mail/routes';
import { addPeopleRoutes } from './features/people/routes';
import { addPresenceRoutes } from './features/presence/routes';
import { addReportRoutes } from './features/reports/routes';
import { addSiteRoutes } from './features/site/routes';
import { addUpdateRoutes } from './features/updates/routes';
import { checkAppVersion, describeAppRelease } from './http/appVersion';
import { authenticate } from './http/authenticate';
import { answerErrors, refuseUnknownRoute } from './http/errors';
import { reportHealth } from './http/health';
import { readJsonBody } from './http/jsonBody';
import { limitWrites } from './http/limitWrites';
import { logRequests } from './http/logRequests';
import { setReplyHeaders } from './http/replyHeaders';

/** Features share one router, as a request loses a turn of the event loop in each that it passes. */
export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxies ?? false);
  app.set('etag', false);

  app.use(logRequests(context.log));
  app.use(helmet());
  app.use(setReplyHeaders(context.clock));
  app.get('/app', describeAppRelease(context.config));
  app.use(checkAppVersion(context.config));

  addSiteRoutes(app, context);
  addLinkPageRoutes(app, context);
  addUnsubscribeRoutes(app, context);
  addDeleteAccountPageRoutes(app, context);

  app.use(readJsonBody());
  app.get('/health', reportHealth(context));
  addSignInRoutes(app, context);
  addInvitePageRoutes(app, context);
  addPhotoRoutes(app, context);

  app.use(authenticate(context));
  app.use(limitWrites(context.limits));
  addHangRoutes(app, context);
  addChatRoutes(app, context);
  addUpdateRoutes(app, context);
  addEmailSettingsRoutes(app, context);
  addCommunityRoutes(app, context);
  addInviteRoutes(app, context);
  addCrewRoutes(app, context);
  addPeopleRoutes(app, context);
  addFileRoutes(app, context);
  addPresenceRoutes(app, context);
  addBlockRoutes(app, context);
  addReportRoutes(app, context);
  addAccountRoutes(app, context);
  addSignOutRoutes(app, context);

  app.use(refuseUnknownRoute);
  app.use(answerErrors(context.log));
  return app;
}
