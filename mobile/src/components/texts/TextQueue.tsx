import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/src/components/common/Card';
import { Section } from '@/src/components/common/Section';
import { View } from '@/src/components/host/View';
import { SPACE } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import type { OwedText } from '@/src/lib/owed-texts';
import { AlwaysSmsToggle } from './AlwaysSmsToggle';
import { NextText } from './NextText';
import { QueuedText } from './QueuedText';
import { TextLink } from './TextLink';

interface Props {
  next: OwedText;
  later: OwedText[];
  onSkip: (texts: OwedText[]) => void;
}

export function TextQueue({ next, later, onSkip }: Props): ReactElement {
  return (
    <FlashList
      data={later}
      keyExtractor={({ first }) => first.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <QueuedText text={item} onSkip={() => onSkip([item])} />
      )}
      ListFooterComponent={
        <Card style={styles.foot}>
          <AlwaysSmsToggle />
        </Card>
      }
      ListHeaderComponent={
        <View style={styles.head}>
          <NextText text={next} />
          {later.length > 0 && (
            <Section
              title={t('texts.queue.after')}
              action={
                <TextLink
                  label={t('texts.queue.skipAll')}
                  onPress={() => onSkip([next, ...later])}
                />
              }
            >
              {null}
            </Section>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  foot: { margin: SPACE.lg },
  head: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
