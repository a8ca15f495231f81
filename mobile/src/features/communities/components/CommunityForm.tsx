import { zodResolver } from '@hookform/resolvers/zod';
import {
  COMMUNITY_RADIUS_M,
  DEFAULT_COMMUNITY_RADIUS_M,
  JOIN_POLICIES,
  newCommunitySchema,
  PLACE_TYPES,
  TEXT_LIMITS,
} from '@stoopside/contract';
import type { Community, NewCommunity, Position } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  ChoiceRow,
  Field,
  FormTextField,
  Group,
  Screen,
  ScreenHeader,
  ScrollBody,
  Stepper,
  TilePicker,
} from '../../../components/ui';
import { showFormProblem } from '../../../core/formFailures';
import type { Action } from '../../../core/loadable';
import { placeIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { useDiscardQuestion } from '../../../services';
import { ExistingCommunities } from './ExistingCommunities';
import { SpotField } from './SpotField';

type CommunityValues = z.input<typeof newCommunitySchema>;

const BLANK: Partial<CommunityValues> = {
  name: '',
  placeType: 'apartment',
  radiusM: DEFAULT_COMMUNITY_RADIUS_M,
  joinPolicy: 'link_or_place',
};
const RADIUS_STEP_M = 50;

interface CommunityFormProps {
  /** Without it, the form creates a community. */
  community?: Community;
  save: Action<NewCommunity, Community>;
  onSaved: (community: Community) => void;
}

export function CommunityForm({ community, save, onSaved }: CommunityFormProps): ReactElement {
  const form = useForm<CommunityValues, unknown, NewCommunity>({
    resolver: zodResolver(newCommunitySchema),
    defaultValues: community ?? BLANK,
  });
  const { control, setValue, formState } = form;
  const {
    placeType,
    joinPolicy,
    lat,
    lng,
    radiusM = DEFAULT_COMMUNITY_RADIUS_M,
  } = useWatch({ control });
  const spot = lat === undefined || lng === undefined ? null : { lat, lng };
  const markSaved = useDiscardQuestion(Object.keys(formState.dirtyFields).length > 0);

  function setSpot(position: Position, { isChosen }: { isChosen: boolean }): void {
    setValue('lng', position.lng, { shouldDirty: isChosen });
    setValue('lat', position.lat, { shouldDirty: isChosen, shouldValidate: true });
  }

  function finish(saved: Community): void {
    markSaved();
    onSaved(saved);
  }

  const submit = form.handleSubmit(
    (values) => save.mutate(values, { onSuccess: finish }),
    showFormProblem,
  );

  return (
    <Screen
      white
      header={<ScreenHeader title={community ? t('communityForm.edit') : t('communityForm.new')} />}
      footer={
        <Button
          label={community ? t('common.saveChanges') : t('communityForm.create')}
          busy={formState.isSubmitting || save.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <ScrollBody gutter="xl">
        <FormTextField
          control={control}
          name="name"
          label={t('communityForm.name')}
          placeholder={t('communityForm.nameHint')}
          limit={TEXT_LIMITS.communityName}
          autoCapitalize="words"
        />
        <Field label={t('communityForm.placeType')}>
          <TilePicker
            options={PLACE_TYPES}
            iconOf={placeIcon}
            value={placeType}
            labelOf={(option) => t(`communities.placeTypes.${option}`)}
            onChange={(option) => setValue('placeType', option, { shouldDirty: true })}
          />
        </Field>
        <SpotField
          spot={spot}
          radiusM={radiusM}
          isMissing={formState.errors.lat !== undefined}
          onChange={setSpot}
        />
        {!community && <ExistingCommunities spot={spot} />}
        <Stepper
          title={t('communityForm.radius')}
          detail={t('communityForm.radiusHint')}
          value={radiusM}
          valueText={t('units.meters', { amount: radiusM })}
          range={COMMUNITY_RADIUS_M}
          step={RADIUS_STEP_M}
          onChange={(meters) => setValue('radiusM', meters, { shouldDirty: true })}
        />
        <Field label={t('communityForm.joinPolicy')}>
          <Group>
            {JOIN_POLICIES.map((policy) => (
              <ChoiceRow
                key={policy}
                title={t(`communityForm.policies.${policy}`)}
                detail={t(`communityForm.policyHints.${policy}`)}
                checked={policy === joinPolicy}
                onPress={() => setValue('joinPolicy', policy, { shouldDirty: true })}
              />
            ))}
          </Group>
        </Field>
      </ScrollBody>
    </Screen>
  );
}
