import type { Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/ui';
import { t } from '../../../i18n';
import { useSetNotifyNewHangs } from '../hooks/useCommunityActions';

interface NewHangsSwitchProps {
  community: Community;
  title?: string;
}

export function NewHangsSwitch({
  community,
  title = t('communities.newHangs'),
}: NewHangsSwitchProps): ReactElement {
  const change = useSetNotifyNewHangs(community.id);
  return (
    <SwitchRow
      title={title}
      value={change.isPending ? change.variables : community.notifyNewHangs === true}
      disabled={change.isPending}
      onChange={change.mutate}
    />
  );
}
