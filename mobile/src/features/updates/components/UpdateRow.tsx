import { MINUTE_MS, type Update } from '@stoopside/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { Avatar, Badge, IconTile, Row } from '../../../components/ui';
import { colors, hangIcon } from '../../../core/theme';
import { t } from '../../../i18n';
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

/** Beside a hang's title, a time of day would read as its start. */
function ageOf({ createdAt }: Update, now: Date): string {
  if (now.getTime() - Date.parse(createdAt) < MINUTE_MS) return t('time.justNow');
  return formatDistanceStrict(createdAt, now, { addSuffix: true, roundingMethod: 'floor' });
}

export function UpdateRow({ update, isNew, now, onPress }: UpdateRowProps): ReactElement {
  return (
    <Row
      title={update.text}
      titleColor={isNew ? colors.text : colors.textSecondary}
      detail={dotted(update.title, ageOf(update, now))}
      leading={pictureOf(update)}
      trailing={isNew && <Badge label={t('updates.new')} />}
      onPress={onPress}
    />
  );
}
