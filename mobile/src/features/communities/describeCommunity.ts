import type { Community } from '@stoopside/contract';
import { t } from '../../i18n';
import { dotted } from '../../utils/words';

export function describeCommunity({ placeType, memberCount }: Community): string {
  return dotted(
    t(`communities.placeTypes.${placeType}`, { defaultValue: '' }),
    t('communities.members', { count: memberCount }),
  );
}

export function describeOpenReports({ openReportCount }: Community): string | undefined {
  return openReportCount ? t('admin.openReports', { count: openReportCount }) : undefined;
}
