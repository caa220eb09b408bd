import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Row spread wrap style={styles.head}>
        <Text role="heading" aria-level={2} variant="label" color="soft">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  head: { paddingLeft: SPACE.xs, paddingTop: SPACE.xs },
});
