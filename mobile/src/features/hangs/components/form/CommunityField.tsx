import type { Community } from '@stoopside/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  ChoiceRow,
  Field,
  fieldBox,
  IconTile,
  Sheet,
  Tappable,
  Text,
  VStack,
} from '../../../../components/ui';
import { colors, placeIcon } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dotted } from '../../../../utils/words';
import type { HangForm } from '../../hooks/useHangForm';

interface CommunityFieldProps {
  form: HangForm;
  communities: Community[];
}

export function CommunityField({ form, communities }: CommunityFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'communityId' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('hangForm.community');
  const chosen = communities.find(({ id }) => id === field.value);
  const name = chosen?.name ?? t('hangForm.chooseCommunity');

  function choose(communityId: string): void {
    field.onChange(communityId);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Tappable aria-label={dotted(label, name)} onPress={() => setIsOpen(true)} style={fieldBox}>
        <VStack fill>
          <Text numberOfLines={1} color={chosen ? colors.text : colors.primary}>
            {name}
          </Text>
        </VStack>
        <ChevronDown size={20} color={colors.textTertiary} />
      </Tappable>
      {isOpen && (
        <Sheet title={t('hangForm.postIn')} onClose={() => setIsOpen(false)}>
          <VStack>
            {communities.map((community) => (
              <ChoiceRow
                key={community.id}
                title={community.name}
                leading={<IconTile {...placeIcon(community.placeType)} size={36} />}
                checked={community === chosen}
                onPress={() => choose(community.id)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </Field>
  );
}
