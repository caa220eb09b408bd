import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { SPACE } from '@/src/constants/theme';
import { useBook } from '@/src/hooks/useBook';
import { useTheme } from '@/src/hooks/useTheme';
import { t } from '@/src/i18n';
import { clientName } from '@/src/lib/lookups';
import type { OwedText } from '@/src/lib/owed-texts';
import { sendText } from '@/src/services/texts';
import { TextSummary } from './TextSummary';

interface Props {
  text: OwedText;
  onSkip: () => void;
}

export function QueuedText({ text, onSkip }: Props): ReactElement {
  const { colors } = useTheme();
  const name = useBook((book) => clientName(book, text.first.clientId));
  return (
    <Row gap={SPACE.xs} style={[styles.row, { borderColor: colors.line }]}>
      <TextSummary text={text} />
      <IconButton
        icon={MessageSquareOff}
        label={t('texts.queue.skipFor', { name })}
        onPress={onSkip}
      />
      <IconButton
        kind="filled"
        icon={Send}
        label={t('texts.queue.sendTo', { name })}
        onPress={() => sendText(text)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.lg,
    paddingLeft: SPACE.xs,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
});
