import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type Ref, useDeferredValue } from 'react';

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = ({ id }: { id: string }): string => id;
// New and filtered rows belong at the top, in view.
const NOT_HELD = { disabled: true };
// Each batch of the first draw costs a layout, and each spare row a render.
const FIRST_DRAW = { initialDrawBatchSize: 6 };
const SPARE_POINTS = 100;
// The list estimates a place for every row that it is given.
const FIRST_ROWS = 30;

/** A list of `RecordRow`s of any length. It draws only those in view. */
export function RecordList<Item extends { id: string }>({
  data,
  ...props
}: Props<Item>): ReactElement {
  const settled = useDeferredValue(true, false);
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyExtractor={idOf}
      maintainVisibleContentPosition={NOT_HELD}
      overrideProps={FIRST_DRAW}
      drawDistance={SPARE_POINTS}
      data={settled ? data : data?.slice(0, FIRST_ROWS)}
      {...props}
    />
  );
}
