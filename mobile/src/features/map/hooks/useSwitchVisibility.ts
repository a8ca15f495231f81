import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { useServices } from '../../../services';
import { hideMe, showMe } from '../store/visibility';

export function useSwitchVisibility(): Action<boolean> {
  const services = useServices();
  return useMutation({ mutationFn: (isOn) => (isOn ? showMe(services) : hideMe(services)) });
}
