import type { CommonGround } from '@stoopside/contract';
import { t } from '../../i18n';
import { shortDate } from '../../utils/time';

type TimeTogether = Pick<CommonGround, 'hangsTogether' | 'lastTogetherAt'>;

export function describeTimeTogether(
  { hangsTogether, lastTogetherAt }: TimeTogether,
  now: Date,
): string {
  if (!lastTogetherAt) return t('crew.noHangsTogether');
  return t('crew.hangsTogether', { count: hangsTogether, date: shortDate(lastTogetherAt, now) });
}
