import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import type { Attachment } from '@stoopside/contract';
import { shareAsync } from 'expo-sharing';

export async function openFile(uri: string, attachment: Attachment): Promise<void> {
  try {
    await viewDocument({ uri, mimeType: attachment.mime, headerTitle: attachment.name });
  } catch (error) {
    const hasNoViewer =
      isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
    if (!hasNoViewer) throw error;
    await shareFile(uri, attachment);
  }
}

export function shareFile(uri: string, attachment: Attachment): Promise<void> {
  return shareAsync(uri, { mimeType: attachment.mime, dialogTitle: attachment.name });
}
