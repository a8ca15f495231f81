import { create } from 'zustand';

export interface DownloadState {
  /** From 0 to 1 while it runs. */
  progress?: number;
  cancel?: () => void;
  /** Why the last try failed. */
  problem?: string;
}

/** By attachment key. Kept outside the rows, which a list recycles as it scrolls. */
export const useDownloads = create<Record<string, DownloadState | undefined>>(() => ({}));

export function setDownload(key: string, state: DownloadState | undefined): void {
  useDownloads.setState({ [key]: state });
}

export function cancelDownloads(): void {
  for (const download of Object.values(useDownloads.getState())) download?.cancel?.();
  useDownloads.setState({}, true);
}
