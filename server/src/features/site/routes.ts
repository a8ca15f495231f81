import type { Router } from 'express';
import type { Context } from '../../context';
import { contactPage } from '../../pages/contact';
import { privacyPage } from '../../pages/privacy';
import { termsPage } from '../../pages/terms';
import { androidAssetLinks, appleAppSiteAssociation } from './associations';

export function addSiteRoutes(router: Router, { config }: Context): void {
  router.get('/terms', (_request, response) => {
    response.send(termsPage());
  });

  router.get('/privacy', (_request, response) => {
    response.send(privacyPage());
  });

  router.get('/contact', (_request, response) => {
    response.send(contactPage(config.supportEmail));
  });

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(appleAppSiteAssociation(config));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(androidAssetLinks(config));
  });
}
