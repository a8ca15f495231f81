import type { Community, Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button, Group, SwitchRow } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { DocumentsField, useIsUploadingDocument } from '../../../files';
import { AUDIENCES, describeAudience } from '../../audience';
import type { HangFormValues } from '../../formValues';
import { useAudienceChoice } from '../../hooks/useAudienceChoice';
import { useNewHangForm } from '../../hooks/useHangForm';
import { usePostHang } from '../../hooks/useHostActions';
import { useSubmit } from '../../hooks/useSubmit';
import { AudienceField } from './AudienceField';
import { CapField } from './CapField';
import { CommunityField } from './CommunityField';
import { FormScreen } from './FormScreen';
import { InviteesField, nameRefusedInvitees } from './InviteesField';
import { PlaceAndNoteFields } from './PlaceAndNoteFields';
import { TypeAndTitleFields } from './TypeAndTitleFields';
import { WhenFields } from './WhenFields';

interface NewHangFormProps {
  communities: Community[];
  initialValues: HangFormValues;
  /** For a hang that starts from who is coming. */
  inviteesFirst: boolean;
  onPosted: (hang: Hang) => void;
}

export function NewHangForm({
  communities,
  initialValues,
  inviteesFirst,
  onPosted,
}: NewHangFormProps): ReactElement {
  const form = useNewHangForm(initialValues);
  const { control } = form;
  const [communityId, invitees, timeOptions] = useWatch({
    control,
    name: ['communityId', 'invitees', 'timeOptions'],
  });
  const weekly = useController({ control, name: 'weekly' }).field;
  const documents = useController({ control, name: 'documents' }).field;
  const community = communities.find(({ id }) => id === communityId);
  const audience = useAudienceChoice(form, community);
  const isUploading = useIsUploadingDocument();
  const post = usePostHang();
  const submit = useSubmit(form, onPosted);
  const isHostAgain = initialValues.hostAgainOf !== undefined;

  async function save(values: HangFormValues): Promise<Hang> {
    try {
      return await post.mutateAsync({ ...values, audience: await audience.confirm() });
    } catch (error) {
      nameRefusedInvitees(form, error);
      throw error;
    }
  }

  const inviteesField = (
    <Group>
      <InviteesField form={form} communityId={community?.id} />
    </Group>
  );
  const count = invitees.length;

  return (
    <FormScreen
      title={isHostAgain ? t('hangs.hostAgain') : t('hangForm.new')}
      caption={community && describeAudience(audience.value, community.name)}
      buttons={
        <Button
          label={count > 0 ? t('hangForm.postAndInvite', { count }) : t('hangForm.post')}
          busy={form.formState.isSubmitting}
          disabled={isUploading}
          onPress={() => submit(save)}
        />
      }
    >
      {inviteesFirst && inviteesField}
      <TypeAndTitleFields form={form} suggestsTitle={!isHostAgain} />
      <WhenFields form={form} canFindTime={audience.value === 'invited'} />
      <CommunityField form={form} communities={communities} />
      <PlaceAndNoteFields form={form} community={community} />
      <AudienceField options={AUDIENCES} value={audience.value} onChange={audience.choose} />
      {!inviteesFirst && inviteesField}
      <Group>
        <CapField form={form} />
        {!timeOptions && (
          <SwitchRow
            title={t('hangForm.weekly')}
            detail={t('hangForm.weeklyHint')}
            value={weekly.value}
            onChange={weekly.onChange}
          />
        )}
      </Group>
      <DocumentsField value={documents.value} onChange={documents.onChange} />
    </FormScreen>
  );
}
