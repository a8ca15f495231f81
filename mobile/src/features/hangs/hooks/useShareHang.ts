import type { HangSummary } from '@stoopside/contract';
import { showFailure } from '../../../core/toasts';
import { useServices } from '../../../services';
import { textToShare } from '../wording';

export function useShareHang(hang: HangSummary): () => void {
  const { device } = useServices();
  return () => void device.shareText(textToShare(hang)).catch(showFailure);
}
