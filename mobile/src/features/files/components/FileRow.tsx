import type { Attachment, Message } from '@stoopside/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { OpenableFile } from './OpenableFile';
import { OwnFileActions } from './OwnFileActions';

interface FileRowProps {
  message: Message;
  detail?: string;
}

export function FileRow({ message, detail }: FileRowProps): ReactElement | null {
  const { attachment, sender } = message;
  // The sheet holds its own file, because a list may reuse this row for another meanwhile.
  const [chosen, setChosen] = useState<Attachment | null>(null);
  if (!attachment) return null;

  const moreButton = isMe(sender.id) && (
    <IconButton
      icon={Ellipsis}
      label={t('files.moreFor', { name: attachment.name })}
      onPress={() => setChosen(attachment)}
    />
  );
  return (
    <>
      <OpenableFile attachment={attachment} detail={detail} action={moreButton} />
      {chosen && <OwnFileActions file={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
