import { MAX_HANG_DOCUMENTS, type Attachment } from '@stoopside/contract';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useRef, type ReactElement } from 'react';
import { LinkRow } from '../../../components/ui';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { pickHangDocuments } from '../pickHangDocuments';
import { cancelNewHangUploads, uploadDocument, useDocumentUploads } from '../store/documentUploads';
import { DocumentList } from './DocumentList';

interface DocumentsFieldProps {
  value: Attachment[];
  onChange: (documents: Attachment[]) => void;
}

/** The documents of a hang that is not posted yet. Each is uploaded as soon as it is picked. */
export function DocumentsField({ value, onChange }: DocumentsFieldProps): ReactElement {
  const services = useServices();
  const uploads = useDocumentUploads(null);
  const count = value.length + uploads.length;

  // An upload ends several renders after its pick, and must add to the value of that moment.
  const latestValue = useRef(value);
  useEffect(() => {
    latestValue.current = value;
  }, [value]);
  useEffect(() => cancelNewHangUploads, []);

  function append(document: Attachment): void {
    latestValue.current = [...latestValue.current, document];
    onChange(latestValue.current);
  }

  async function pickAndUpload(): Promise<void> {
    const files = await pickHangDocuments(services.device.files, MAX_HANG_DOCUMENTS - count);
    await Promise.all(
      files.map((file) => uploadDocument(services, { hangId: null, file }, append)),
    );
  }

  return (
    <DocumentList
      documents={value}
      uploads={uploads}
      onRemove={({ key }) => onChange(value.filter((document) => document.key !== key))}
    >
      {count < MAX_HANG_DOCUMENTS && (
        <LinkRow
          icon={Paperclip}
          title={t('files.addDocument')}
          detail={t('files.whoOpensDocuments')}
          onPress={() => void pickAndUpload().catch(showFailure)}
        />
      )}
    </DocumentList>
  );
}
