import type { Community, Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useNow } from '../../../../services';
import { hostAgainValues } from '../../formValues';
import { useEarlierGuests } from '../../hooks/useEarlierGuests';
import { useWholeHang } from '../../hooks/useHang';
import { NewHangForm } from './NewHangForm';

interface FormProps {
  communities: Community[];
  onPosted: (hang: Hang) => void;
}

function CopiedHangForm({ earlier, ...props }: FormProps & { earlier: Hang }): ReactElement {
  const now = useNow();
  const community = props.communities.find(({ id }) => id === earlier.communityId);
  const guests = useEarlierGuests(earlier, community?.id);
  if (!guests.data) return <WaitingScreen title={t('hangs.hostAgain')} source={guests} />;

  const values = hostAgainValues(earlier, guests.data, now);
  return (
    <NewHangForm
      {...props}
      // After leaving that community the host must choose another, where the old place is wrong.
      initialValues={community ? values : { ...values, communityId: '', placeText: '' }}
      inviteesFirst={guests.data.length > 0}
    />
  );
}

/** Create hang, filled in from an earlier hang and its guests. */
export function HostAgainForm({
  earlierId,
  ...props
}: FormProps & { earlierId: string }): ReactElement {
  const source = useWholeHang(earlierId);
  if (!source.data) return <WaitingScreen title={t('hangs.hostAgain')} source={source} />;
  return <CopiedHangForm {...props} earlier={source.data} />;
}
