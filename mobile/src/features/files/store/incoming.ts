/** A document from another app waits here until someone is signed in and has a profile. */
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useStack } from '../../../core/routes';
import { showToast } from '../../../core/toasts';
import { useServices } from '../../../services';
import type { FileService, IncomingDocument } from '../../../services/device/files/types';
import { checkAndKeep } from '../pickFilesToSend';

const useWaiting = create<{ document: IncomingDocument | null }>(() => ({ document: null }));

export function watchIncomingDocuments(files: FileService): () => void {
  return files.watchIncoming((document) => useWaiting.setState({ document }));
}

/** Takes a waiting document to the choice of chat. Use it in a screen that is behind sign-in. */
export function useIncomingDocument(): void {
  const stack = useStack();
  const { files } = useServices().device;
  const document = useWaiting((waiting) => waiting.document);

  useEffect(() => {
    if (!document) return;
    useWaiting.setState({ document: null });
    void checkAndKeep(files, document)
      .then((result) => {
        if (typeof result === 'string') showToast({ tone: 'danger', message: result });
        else stack.dispatch(StackActions.push('ChooseChat', { file: result }));
      })
      .finally(document.release);
  }, [stack, files, document]);
}
