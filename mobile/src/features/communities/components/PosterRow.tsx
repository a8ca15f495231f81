import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { useOpenPoster } from '../hooks/useInvites';

export function PosterRow({ communityId }: { communityId: string }): ReactElement {
  const poster = useOpenPoster(communityId);
  return (
    <LinkRow
      icon={Printer}
      title={t('invites.printPoster')}
      detail={t('invites.posterHint')}
      busy={poster.isPending}
      onPress={poster.mutate}
    />
  );
}
