import Copy from 'lucide-react-native/icons/copy';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common/Button';
import { Sheet } from '@/src/components/common/Sheet';
import { useBook } from '@/src/hooks/useBook';
import { composeText, type TextRequest } from '@/src/lib/owed-texts';
import { sendText } from '@/src/services/texts';
import { MessageBubble } from './MessageBubble';

interface Props {
  request: TextRequest;
  onClose: () => void;
}

/** The text inside the app, for where there is no share sheet. */
export function TextSheet({ request, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const book = useBook((whole) => whole);
  const text = composeText(book, request);
  const gone = !text;
  useEffect(() => {
    if (gone) onClose();
  }, [gone, onClose]);

  if (!text) return null;
  return (
    <Sheet
      title={t(`texts.titles.${text.kind}`)}
      subtitle={t('texts.to', { name: text.name })}
      onClose={onClose}
    >
      <MessageBubble message={text.message} />
      {!!text.phone && (
        <Button
          icon={MessageSquare}
          label={t('texts.sms')}
          onPress={() => sendText(request, 'sms')}
        />
      )}
      <Button
        kind={text.phone ? 'secondary' : 'primary'}
        icon={Copy}
        label={t('texts.copy')}
        onPress={() => sendText(request, 'copy')}
      />
    </Sheet>
  );
}
