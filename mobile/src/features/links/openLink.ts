import { StackActions } from '@react-navigation/native';
import type { AppLink } from '@stoopside/contract';
import type { ScreenProps, StackRoutes } from '../../core/routes';

export type StackNavigation = Pick<ScreenProps<'Home'>['navigation'], 'getState' | 'dispatch'>;

interface Route {
  name: keyof StackRoutes;
  params?: object;
}

function route<Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]): Route {
  return { name, params };
}

function routeFor(link: AppLink): Route {
  switch (link.screen) {
    case 'hang':
      return route('Hang', { hangId: link.id });
    case 'chat':
      return route('Chat', { chatId: link.id });
    case 'community':
      return route('Community', { communityId: link.id });
    case 'members':
      return route('ManageMembers', { communityId: link.id });
    case 'reports':
      return route('ReviewReports', { communityId: link.id });
    case 'updates':
      return route('Updates', undefined);
    case 'invite':
      return route('JoinByInvite', { code: link.code });
  }
}

export function isOnScreen(stack: StackNavigation, link: AppLink): boolean {
  const { name, params = {} } = routeFor(link);
  const top = stack.getState().routes.at(-1);
  const shownParams: Record<string, unknown> = { ...top?.params };
  return (
    top?.name === name && Object.entries(params).every(([key, value]) => shownParams[key] === value)
  );
}

export function openLink(stack: StackNavigation, link: AppLink): void {
  const { name, params } = routeFor(link);
  if (!isOnScreen(stack, link)) stack.dispatch(StackActions.push(name, params));
}
