import type { Update } from '@stoopside/contract';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { Avatar, Badge, IconTile, Row } from '../../../components/ui';
import { colors, hangIcon } from '../../../core/theme';
import { t } from '../../../i18n';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';

interface UpdateRowProps {
  update: Update;
  isNew: boolean;
  now: Date;
  onPress: () => void;
}

function pictureOf({ actor, hangType }: Update): ReactElement {
  if (actor) return <Avatar person={actor} />;
  return hangType ? <IconTile {...hangIcon(hangType)} /> : <IconTile icon={Building} />;
}

export function UpdateRow({ update, isNew, now, onPress }: UpdateRowProps): ReactElement {
  return (
    <Row
      title={update.text}
      titleColor={isNew ? colors.text : colors.textSecondary}
      detail={dotted(update.title, rowStamp(update.createdAt, now))}
      leading={pictureOf(update)}
      trailing={isNew && <Badge label={t('updates.new')} />}
      onPress={onPress}
    />
  );
}
