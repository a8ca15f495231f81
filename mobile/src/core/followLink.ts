import { t } from '../i18n';
import { showToast } from './toasts';

/** Says so if the phone has no app for the address, such as no mail app. */
export function followLink(openUrl: (url: string) => Promise<void>, url: string): void {
  openUrl(url).catch(() => showToast({ tone: 'danger', message: t('common.linkNotOpened') }));
}
