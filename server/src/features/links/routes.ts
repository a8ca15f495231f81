import { findScreenLink, LINK_PREFIXES, linkPath } from '@stoopside/contract';
import type { Router } from 'express';
import type { Context } from '../../context';
import { openInAppPage } from '../../pages/openInApp';

const PATHS = [
  ...Object.values(LINK_PREFIXES).map((prefix) => `${prefix}:id`),
  linkPath({ screen: 'updates' }),
];

export function addLinkPageRoutes(router: Router, { config }: Context): void {
  router.get(PATHS, (request, response) => {
    response.send(openInAppPage(config, findScreenLink(request.path)));
  });
}
