import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { deleteAccountPageRoutes } from './features/account/pageRoutes';
import { accountRoutes, photoRoutes } from './features/account/routes';
import { signInRoutes, signOutRoutes } from './features/auth/routes';
import { blockRoutes } from './features/blocks/routes';
import { chatRoutes } from './features/chats/routes';
import { communityRoutes } from './features/communities/routes';
import { crewRoutes } from './features/crew/routes';
import { fileRoutes } from './features/files/routes';
import { hangRoutes } from './features/hangs/routes';
import { invitePageRoutes, inviteRoutes } from './features/invites/routes';
import { linkPageRoutes } from './features/links/routes';
import { emailSettingsRoutes, unsubscribeRoutes } from './features/mail/routes';
import { peopleRoutes } from './features/people/routes';
import { presenceRoutes } from './features/presence/routes';
import { reportRoutes } from './features/reports/routes';
import { siteRoutes } from './features/site/routes';
import { updateRoutes } from './features/updates/routes';
import { checkAppVersion } from './http/appVersion';
import { authenticate } from './http/authenticate';
import { answerErrors, refuseUnknownRoute } from './http/errors';
import { reportHealth } from './http/health';
import { readJsonBody } from './http/jsonBody';
import { limitWrites } from './http/limitWrites';
import { logRequests } from './http/logRequests';
import { setReplyHeaders } from './http/replyHeaders';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxies ?? false);
  app.set('etag', false);

  app.use(logRequests(context.log));
  app.use(helmet());
  app.use(setReplyHeaders(context.clock));
  app.use(checkAppVersion(context.config));
  app.use(
    siteRoutes(context),
    linkPageRoutes(context),
    unsubscribeRoutes(context),
    deleteAccountPageRoutes(context),
  );
  app.use(readJsonBody());

  app.get('/health', reportHealth(context));
  app.use(signInRoutes(context), invitePageRoutes(context), photoRoutes(context));

  app.use(authenticate(context));
  app.use(limitWrites(context.limits));
  app.use(
    hangRoutes(context),
    chatRoutes(context),
    updateRoutes(context),
    emailSettingsRoutes(context),
    communityRoutes(context),
    inviteRoutes(context),
    crewRoutes(context),
    peopleRoutes(context),
    fileRoutes(context),
    presenceRoutes(context),
    blockRoutes(context),
    reportRoutes(context),
    accountRoutes(context),
    signOutRoutes(context),
  );

  app.use(refuseUnknownRoute);
  app.use(answerErrors(context.log));
  return app;
}
