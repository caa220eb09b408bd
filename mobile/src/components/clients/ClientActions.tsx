import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/src/components/common/Button';
import { Row } from '@/src/components/common/Row';
import { t } from '@/src/i18n';

export function ClientActions({ id }: { id: string }): ReactElement {
  return (
    <Row>
      <Button
        kind="secondary"
        label={t('common.edit')}
        onPress={() =>
          router.push({ pathname: '/client/edit', params: { id } })
        }
        style={styles.lesser}
      />
      <Button
        icon={CalendarPlus}
        label={t('clients.detail.book')}
        onPress={() =>
          router.push({ pathname: '/book', params: { clientId: id } })
        }
        style={styles.main}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ lesser: { flex: 1 }, main: { flex: 2 } });
