import type { Attachment } from '@stoopside/contract';
import Forward from 'lucide-react-native/icons/forward';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { LinkRow, Sheet, VStack } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { dayAndTime } from '../../../utils/time';
import { useAddFileToHang, useHangsIHost } from '../hooks/useHangDocuments';
import { useOpenableFile } from '../hooks/useOpenableFile';

interface OwnFileActionsProps {
  file: Attachment;
  onClose: () => void;
}

export function OwnFileActions({ file, onClose }: OwnFileActionsProps): ReactElement {
  const stack = useStack();
  const now = useNow();
  const hangs = useHangsIHost();
  const addToHang = useAddFileToHang(file.key);
  const { share } = useOpenableFile(file);

  function closeAnd(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={file.name} onClose={onClose}>
      <VStack>
        <LinkRow
          icon={Forward}
          title={t('files.sendToChat')}
          onPress={() => closeAnd(() => stack.navigate('ChooseChat', { file }))}
        />
        {hangs.map(({ id, title, startsAt, timeOptions }) => (
          <LinkRow
            key={id}
            icon={Paperclip}
            title={t('files.addToHang', { title })}
            detail={timeOptions ? t('findTime.finding') : dayAndTime(startsAt, now)}
            onPress={() => closeAnd(() => addToHang.mutate(id))}
          />
        ))}
        <LinkRow icon={Share} title={t('common.share')} onPress={() => closeAnd(share)} />
      </VStack>
    </Sheet>
  );
}
