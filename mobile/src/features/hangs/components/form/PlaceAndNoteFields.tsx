import { isHome, TEXT_LIMITS, type Community } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { FormTextField, Text, VStack } from '../../../../components/ui';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import type { HangForm } from '../../hooks/useHangForm';

interface PlaceAndNoteFieldsProps {
  form: HangForm;
  community: Community | undefined;
}

export function PlaceAndNoteFields({ form, community }: PlaceAndNoteFieldsProps): ReactElement {
  return (
    <>
      <VStack gap="xs">
        <FormTextField
          control={form.control}
          name="placeText"
          label={t('hangForm.place')}
          placeholder={t('hangForm.placeHint')}
          limit={TEXT_LIMITS.placeText}
          optional
        />
        {community && isHome(community.placeType) && (
          <Text variant="caption" color={colors.textTertiary}>
            {t('hangForm.placeInHome')}
          </Text>
        )}
      </VStack>
      <FormTextField
        control={form.control}
        name="note"
        label={t('hangForm.note')}
        placeholder={t('hangForm.noteHint')}
        limit={TEXT_LIMITS.hangNote}
        optional
        multiline
      />
    </>
  );
}
