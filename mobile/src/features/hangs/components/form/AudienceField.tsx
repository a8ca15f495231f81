import type { ReactElement } from 'react';
import { ChoiceRow, Field, Group, VStack } from '../../../../components/ui';
import { t } from '../../../../i18n';
import type { Audience } from '../../audience';

interface AudienceFieldProps {
  options: readonly Audience[];
  value: Audience | null;
  onChange: (audience: Audience) => void;
}

export function AudienceField({ options, value, onChange }: AudienceFieldProps): ReactElement {
  return (
    <Field label={t('hangForm.audience')}>
      <VStack role="radiogroup">
        <Group>
          {options.map((audience) => (
            <ChoiceRow
              key={audience}
              title={t(`hangForm.audiences.${audience}`)}
              detail={t(`hangForm.audienceHints.${audience}`)}
              checked={audience === value}
              onPress={() => onChange(audience)}
            />
          ))}
        </Group>
      </VStack>
    </Field>
  );
}
