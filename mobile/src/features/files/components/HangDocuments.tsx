import type { Attachment, Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Section } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useRemoveHangDocument } from '../hooks/useHangDocuments';
import { useDocumentUploads } from '../store/documentUploads';
import { DocumentList } from './DocumentList';

export function HangDocuments({ hang }: { hang: Hang }): ReactElement | null {
  const ask = useAsk();
  const remove = useRemoveHangDocument(hang.id);
  const uploads = useDocumentUploads(hang.id);
  const documents = hang.documents ?? [];
  if (documents.length + uploads.length === 0) return null;

  function askToRemove({ key, name }: Attachment): void {
    ask('removeDocument', { name, onYes: () => remove.mutate(key) });
  }

  return (
    <Section title={t('files.documents')}>
      <DocumentList
        documents={documents}
        uploads={uploads}
        onRemove={isMe(hang.hostId) ? askToRemove : undefined}
      />
    </Section>
  );
}
