import type { Attachment } from '@stoopside/contract';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { KeptFile } from '../../../core/outgoingFile';
import { showFailure } from '../../../core/toasts';
import type { Services } from '../../../services';
import { uploadKeptFile } from '../uploadKeptFile';

export interface DocumentUpload {
  /** Null for a hang that is not posted yet. */
  hangId: string | null;
  file: KeptFile;
  progress: number;
  cancel: () => void;
}

const useUploads = create<{ uploads: DocumentUpload[] }>(() => ({ uploads: [] }));

function changeUploads(change: (uploads: DocumentUpload[]) => DocumentUpload[]): void {
  useUploads.setState(({ uploads }) => ({ uploads: change(uploads) }));
}

export function useDocumentUploads(hangId: string | null): DocumentUpload[] {
  return useUploads(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.hangId === hangId)),
  );
}

/** True while Create hang is uploading a document. */
export function useIsUploadingDocument(): boolean {
  return useUploads(({ uploads }) => uploads.some(({ hangId }) => hangId === null));
}

export function cancelNewHangUploads(): void {
  for (const { hangId, cancel } of useUploads.getState().uploads) {
    if (hangId === null) cancel();
  }
}

/** Lists the upload until `onUploaded` has finished, and shows a failure as a toast. */
export async function uploadDocument(
  services: Services,
  { hangId, file }: Pick<DocumentUpload, 'hangId' | 'file'>,
  onUploaded: (document: Attachment) => unknown,
): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  const cancel = (): void => controller.abort();

  function onProgress(progress: number): void {
    changeUploads((uploads) =>
      uploads.map((upload) => (upload.file === file ? { ...upload, progress } : upload)),
    );
  }

  changeUploads((uploads) => [...uploads, { hangId, file, progress: 0, cancel }]);
  try {
    const document = await uploadKeptFile(services, file, { signal, onProgress });
    if (!signal.aborted) await onUploaded(document);
  } catch (error) {
    if (!signal.aborted) showFailure(error);
  }
  changeUploads((uploads) => uploads.filter((upload) => upload.file !== file));
  await services.device.files.discard(file.id);
}
