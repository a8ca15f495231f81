import type { Community } from '@stoopside/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import {
  ChoiceRow,
  VStack,
  Field,
  fieldBox,
  IconTile,
  Sheet,
  Tappable,
  Text,
} from '../../../../components/ui';
import { colors, placeIcon } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dotted } from '../../../../utils/words';

interface CommunityFieldProps {
  communities: Community[];
  chosen: Community;
  onChange: (communityId: string) => void;
}

export function CommunityField({
  communities,
  chosen,
  onChange,
}: CommunityFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = t('hangForm.community');
  const Icon = placeIcon(chosen.placeType).icon;

  function choose(communityId: string): void {
    onChange(communityId);
    setIsOpen(false);
  }

  return (
    <Field label={label}>
      <Tappable
        aria-label={dotted(label, chosen.name)}
        onPress={() => setIsOpen(true)}
        style={fieldBox}
      >
        <Icon size={20} color={colors.textTertiary} />
        <VStack fill>
          <Text numberOfLines={1}>{chosen.name}</Text>
        </VStack>
        <ChevronDown size={20} color={colors.textTertiary} />
      </Tappable>
      {isOpen && (
        <Sheet title={t('hangForm.postIn')} onClose={() => setIsOpen(false)}>
          <VStack>
            {communities.map(({ id, name, placeType }) => (
              <ChoiceRow
                key={id}
                title={name}
                leading={<IconTile {...placeIcon(placeType)} size={36} />}
                checked={id === chosen.id}
                onPress={() => choose(id)}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </Field>
  );
}
