import { showFailure } from '../../../core/toasts';
import { useServices } from '../../../services';

type PublicPage = 'terms' | 'privacy' | 'contact';

/** Opens one of the server's public pages in the phone's browser. */
export function useOpenPage(): (page: PublicPage) => void {
  const { apiUrl, device } = useServices();
  return (page) => void device.openUrl(`${apiUrl}/${page}`).catch(showFailure);
}
