import type { Community, Hang, HangType, Person } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Group } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import { usePostHang } from '../../hooks/useHangActions';
import { useHangForm, valuesOf, type HangValues } from '../../hooks/useHangForm';
import { nextWeeklyStart, quickStartTime } from '../../startTimes';
import { CommunityField } from './CommunityField';
import { HangFields } from './HangFields';
import { HangFormScreen } from './HangFormScreen';
import { InviteesField } from './InviteesField';
import { SameGuestsSwitch } from './SameGuestsSwitch';

interface NewHangFormProps {
  communities: Community[];
  firstChoice: Community;
  firstType: HangType;
  /** The hang that is being hosted again. */
  earlier?: Hang;
  /** Puts the choice of people first. */
  startsWithCrew: boolean;
  onPosted: (hang: Hang) => void;
}

function startingValues(
  communityId: string,
  type: HangType,
  earlier: Hang | undefined,
  now: Date,
): HangValues {
  if (earlier) {
    const startsAt = nextWeeklyStart(new Date(earlier.startsAt), now).toISOString();
    return { ...valuesOf(earlier), communityId, startsAt };
  }
  return {
    communityId,
    type,
    title: t(`hangForm.titles.${type}`),
    startsAt: quickStartTime('inAnHour', now).toISOString(),
    placeText: '',
    note: '',
    cap: null,
    showNearby: true,
  };
}

export function NewHangForm({
  communities,
  firstChoice,
  firstType,
  earlier,
  startsWithCrew,
  onPosted,
}: NewHangFormProps): ReactElement {
  const { clock } = useServices().device;
  const [defaults] = useState(() =>
    startingValues(firstChoice.id, firstType, earlier, clock.now()),
  );
  const form = useHangForm(defaults);
  const post = usePostHang();
  const [invitees, setInvitees] = useState<Person[]>([]);

  const communityId = useController({ control: form.control, name: 'communityId' }).field;
  const community = communities.find(({ id }) => id === communityId.value) ?? firstChoice;
  const inviteesField = <InviteesField invitees={invitees} onChange={setInvitees} />;

  return (
    <HangFormScreen
      form={form}
      title={earlier ? t('hangs.hostAgain') : t('hangForm.new')}
      communityName={community.name}
      saveLabel={
        invitees.length > 0
          ? t('hangForm.postAndInvite', { count: invitees.length })
          : t('hangForm.post')
      }
      save={(hang) => post.mutateAsync({ hang, invitees })}
      onSaved={onPosted}
    >
      {startsWithCrew && <Group>{inviteesField}</Group>}
      {earlier && (
        <SameGuestsSwitch earlierId={earlier.id} invitees={invitees} onChange={setInvitees} />
      )}
      <HangFields
        form={form}
        initialStart={earlier ? undefined : 'inAnHour'}
        communityField={
          <CommunityField
            communities={communities}
            chosen={community}
            onChange={communityId.onChange}
          />
        }
        inviteesField={!startsWithCrew && inviteesField}
      />
    </HangFormScreen>
  );
}
