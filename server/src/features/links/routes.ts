import { findScreenLink, LINK_PREFIXES, linkPath } from '@stoopside/contract';
import { Router } from 'express';
import type { Context } from '../../context';
import { openInAppPage } from '../../pages/openInApp';

const PATHS = [
  ...Object.values(LINK_PREFIXES).map((prefix) => `${prefix}:id`),
  linkPath({ screen: 'updates' }),
];

export function linkPageRoutes({ config }: Context): Router {
  return Router().get(PATHS, (request, response) => {
    response.send(openInAppPage(config, findScreenLink(request.path)));
  });
}
