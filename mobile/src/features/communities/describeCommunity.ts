import type { Community } from '@stoopside/contract';
import { t } from '../../i18n';
import { dotted } from '../../utils/words';

export function describeCommunity({ placeType, memberCount }: Community): string {
  return dotted(
    t(`communities.placeTypes.${placeType}`),
    t('communities.members', { count: memberCount }),
  );
}
