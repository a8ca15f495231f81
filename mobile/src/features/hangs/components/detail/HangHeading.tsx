import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Heading } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { hangIcon } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dotted } from '../../../../utils/words';
import { describeLocation } from '../../wording';

export function HangHeading({ hang }: { hang: Hang }): ReactElement {
  const hostedBy = isMe(hang.hostId)
    ? t('hangs.hostedByYou')
    : t('hangs.hostedBy', { name: hang.host.displayName });
  return (
    <Heading
      look={hangIcon(hang.type)}
      title={hang.title}
      detail={dotted(hostedBy, describeLocation(hang))}
    />
  );
}
