import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Row } from '@/src/components/common/Row';
import { t } from '@/src/i18n';
import type { TextRequest } from '@/src/lib/owed-texts';
import { sendText } from '@/src/services/texts';
import { useTexts } from '@/src/store/useTexts';
import { AlwaysSmsToggle } from './AlwaysSmsToggle';

interface Props {
  request: TextRequest;
  hasPhone: boolean;
  label: string;
}

/** This device's usual way to send, and beside it the other one. */
export function SendButtons({ request, hasPhone, label }: Props): ReactElement {
  const other = useTexts(({ alwaysSms }) => (alwaysSms ? 'share' : 'sms'));
  return (
    <>
      <Row wrap>
        <Button
          small
          kind="secondary"
          icon={Send}
          label={label}
          onPress={() => sendText(request)}
          style={styles.half}
        />
        {hasPhone && (
          <Button
            small
            kind="secondary"
            icon={other === 'sms' ? MessageSquare : Share2}
            label={t(`texts.${other}`)}
            onPress={() => sendText(request, other)}
            style={styles.half}
          />
        )}
      </Row>
      {hasPhone && <AlwaysSmsToggle />}
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
