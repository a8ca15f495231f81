import type { Hang, HangChanges, Person } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button, HStack } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import type { Question } from '../../../../services/device/types';
import { useMyCommunities } from '../../../communities';
import { audienceOf, describeAudience } from '../../audience';
import { toChanges, valuesOf } from '../../formValues';
import { useEditHangForm, type HangForm } from '../../hooks/useHangForm';
import { useEditHang } from '../../hooks/useHostActions';
import { useSubmit } from '../../hooks/useSubmit';
import { namesOf } from '../../wording';
import { AudienceField } from './AudienceField';
import { CapField } from './CapField';
import { FormScreen } from './FormScreen';
import { PlaceAndNoteFields } from './PlaceAndNoteFields';
import { StartField } from './StartField';
import { TypeAndTitleFields } from './TypeAndTitleFields';

/** A hang that was open cannot be made private. */
const OPEN_AUDIENCES = ['nearby', 'community'] as const;

/** The people on the waitlist to whom a new cap would give a seat. */
function newlySeated({ waitlist, joinedCount }: Hang, { cap }: HangChanges): Person[] {
  if (cap === undefined || !waitlist) return [];
  return cap === null ? waitlist : waitlist.slice(0, Math.max(0, cap - joinedCount));
}

function seatingQuestion(people: Person[]): Question {
  return {
    title: t('hangForm.seatingQuestion.title', { count: people.length }),
    message: t('hangForm.seatingQuestion.message', { names: namesOf(people) }),
    confirmLabel: t('hangForm.seatingQuestion.yes'),
    cancelLabel: t('hangForm.seatingQuestion.no'),
  };
}

/** Only a time and a place can be for one week, so the question names them. */
function movedQuestion({
  startsAt,
  placeText,
  ...others
}: HangForm['formState']['dirtyFields']): string {
  const one = startsAt ? 'time' : 'place';
  const question = t(`hangForm.movedQuestion.${startsAt && placeText ? 'both' : one}`);
  const hasOtherChanges = Object.values(others).includes(true);
  return hasOtherChanges ? `${question} ${t('hangForm.otherChangesStay')}` : question;
}

export function EditHangForm({ hang, onSaved }: { hang: Hang; onSaved: () => void }): ReactElement {
  const { clock, device } = useServices();
  const [opened] = useState(() => valuesOf(hang));
  const form = useEditHangForm(opened);
  const { dirtyFields, isSubmitting } = form.formState;
  const audience = useController({ control: form.control, name: 'audience' }).field;
  const community = useMyCommunities().data?.find(({ id }) => id === hang.communityId);
  const edit = useEditHang(hang.id);
  const submit = useSubmit(form, onSaved);
  const movesWeeklyHang = hang.weekly && Boolean(dirtyFields.startsAt || dirtyFields.placeText);

  function save(thisWeekOnly?: boolean): void {
    submit(async (values) => {
      const changes = toChanges(opened, values, clock.now());
      const seated = newlySeated(hang, changes);
      const mayGoOn =
        seated.length === 0 || (await device.dialogs.confirm(seatingQuestion(seated)));
      return mayGoOn ? edit.mutateAsync({ ...changes, thisWeekOnly }) : null;
    });
  }

  const weeklyButtons = (
    <HStack wrap>
      <Button
        fill
        variant="secondary"
        label={t('hangForm.weekly')}
        busy={isSubmitting}
        onPress={() => save(false)}
      />
      <Button
        fill
        label={t('hangForm.thisWeekOnly')}
        busy={isSubmitting}
        onPress={() => save(true)}
      />
    </HStack>
  );
  const saveButton = <Button label={t('common.saveChanges')} busy={isSubmitting} onPress={save} />;
  const whoSeesIt = describeAudience(
    audience.value ?? audienceOf(hang),
    hang.community?.name ?? '',
  );

  return (
    <FormScreen
      title={t('hangForm.edit')}
      caption={movesWeeklyHang ? movedQuestion(dirtyFields) : whoSeesIt}
      buttons={movesWeeklyHang ? weeklyButtons : saveButton}
    >
      <TypeAndTitleFields form={form} />
      {!hang.timeOptions && <StartField form={form} />}
      <PlaceAndNoteFields form={form} community={community} />
      <CapField form={form} joinedCount={hang.joinedCount} />
      {!hang.inviteOnly && (
        <AudienceField
          options={OPEN_AUDIENCES}
          value={audience.value}
          onChange={audience.onChange}
        />
      )}
    </FormScreen>
  );
}
