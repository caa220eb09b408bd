import type { Book } from '@barbershop/sync/book';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/src/components/common/Badge';
import { Button } from '@/src/components/common/Button';
import { IconButton } from '@/src/components/common/IconButton';
import { Row } from '@/src/components/common/Row';
import { Text } from '@/src/components/common/Text';
import { View } from '@/src/components/host/View';
import { SPACE, type Tone } from '@/src/constants/theme';
import { t } from '@/src/i18n';
import type { Visit } from '@/src/lib/booking/plan';
import type { Remedy } from '@/src/lib/booking/values';
import { timesWithBarber } from '@/src/lib/booking/wording';
import { formatFor } from '@/src/lib/format';
import { WaysOut } from './WaysOut';

const TONES = {
  free: 'good',
  taken: 'bad',
  moved: 'info',
  skipped: 'neutral',
  kept: 'neutral',
  overridden: 'warn',
} satisfies Record<string, Tone>;

function stateOf(visit: Visit): keyof typeof TONES {
  if (visit.problem) return 'taken';
  if (visit.remedy === 'skip') return visit.from ? 'kept' : 'skipped';
  if (visit.overridden) return 'overridden';
  return typeof visit.remedy === 'object' ? 'moved' : 'free';
}

interface Props {
  book: Book;
  visit: Visit;
  /** Taken dates are settled one at a time, and this is the one. */
  open: boolean;
  onSettle: (remedy?: Remedy) => void;
}

export function SeriesDate({
  book,
  visit,
  open,
  onSettle,
}: Props): ReactElement {
  const state = stateOf(visit);
  const place = (state === 'kept' && visit.from) || visit;
  const date = formatFor(book.shop).date(place.start);
  const skipped = state === 'skipped';
  return (
    <View role="listitem" style={styles.date}>
      <Row>
        <View style={styles.words}>
          <Text
            variant="strong"
            color={skipped ? 'soft' : 'ink'}
            style={skipped && styles.struck}
          >
            {date}
          </Text>
          <Text variant="small" color="soft">
            {timesWithBarber(book, place)}
          </Text>
        </View>
        {visit.remedy && (
          <IconButton
            icon={Undo2}
            label={t('booking.series.undoOn', { date })}
            onPress={() => onSettle()}
          />
        )}
        <Badge tone={TONES[state]} label={t(`booking.series.state.${state}`)} />
      </Row>
      {open && visit.problem && (
        <>
          <WaysOut
            book={book}
            visit={visit}
            problem={visit.problem}
            onPick={({ memberId, start }) => onSettle({ memberId, start })}
            onOverride={() => onSettle('anyway')}
          />
          <Button
            small
            kind="secondary"
            label={
              visit.from
                ? t('booking.series.keep')
                : t('booking.series.skipOn', { date })
            }
            onPress={() => onSettle('skip')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  date: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
