import { MAX_HANG_DOCUMENTS, type Hang, type HangSummary } from '@stoopside/contract';
import { useMutation } from '@tanstack/react-query';
import type { Action } from '../../../core/loadable';
import { showFailure, showToast } from '../../../core/toasts';
import { t } from '../../../i18n';
import { keys, usePagedList, useServices, type Services } from '../../../services';
import { pickHangDocuments } from '../pickHangDocuments';
import { uploadDocument, useDocumentUploads } from '../store/documentUploads';

/** The refresh puts right two replies that crossed. */
function showHang({ queryClient, refreshSoon }: Services, hang: Hang): void {
  queryClient.setQueryData(keys.hang(hang.id), hang);
  refreshSoon(keys.hang(hang.id));
}

export function useAddHangDocument(hang: Hang): { canAdd: boolean; add: () => void } {
  const services = useServices();
  const { api, device } = services;
  const uploads = useDocumentUploads(hang.id);
  const room = MAX_HANG_DOCUMENTS - (hang.documents?.length ?? 0) - uploads.length;

  /** Guests get a document at once, so a slip in the picker must be caught first. */
  function confirm(names: string[]): Promise<boolean> {
    return device.dialogs.confirm({
      title: t('files.addQuestion', { title: hang.title }),
      message: [...names, '', t('files.whoOpensDocuments')].join('\n'),
      confirmLabel: t('files.add'),
      cancelLabel: t('common.cancel'),
    });
  }

  async function pickAndAdd(): Promise<unknown> {
    const files = await pickHangDocuments(device.files, room);
    const isConfirmed = files.length > 0 && (await confirm(files.map(({ name }) => name)));
    if (!isConfirmed) return Promise.all(files.map(({ id }) => device.files.discard(id)));

    return Promise.all(
      files.map((file) =>
        uploadDocument(services, { hangId: hang.id, file }, async ({ key }) =>
          showHang(services, await api.files.addToHang(hang.id, key)),
        ),
      ),
    );
  }

  return { canAdd: hang.can.edit && room > 0, add: () => void pickAndAdd().catch(showFailure) };
}

/** Takes the document's key. */
export function useRemoveHangDocument(hangId: string): Action<string, Hang> {
  const services = useServices();
  return useMutation({
    mutationFn: (key: string) => services.api.files.removeFromHang(hangId, key),
    onSuccess: (hang) => showHang(services, hang),
  });
}

/** Adds a file that the server has already. Takes the hang's id. */
export function useAddFileToHang(key: string): Action<string, Hang> {
  const services = useServices();
  return useMutation({
    mutationFn: (hangId: string) => services.api.files.addToHang(hangId, key),
    onSuccess(hang) {
      showHang(services, hang);
      showToast({ tone: 'good', message: t('files.addedToHang', { title: hang.title }) });
    },
  });
}

export function useHangsIHost(): HangSummary[] {
  const { api } = useServices();
  const { data = [] } = usePagedList({
    queryKey: keys.myHangs('upcoming'),
    fetchPage: (cursor) => api.hangs.mine('upcoming', cursor),
  });
  return data.filter(({ can }) => can.edit);
}
