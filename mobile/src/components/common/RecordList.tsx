import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type Ref, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { View } from '@/src/components/host/View';

interface Props<Item> {
  data: readonly Item[];
  renderItem: (info: { item: Item }) => ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ref?: Ref<FlashListRef<Item>>;
}

const idOf = ({ id }: { id: string }): string => id;
// New and filtered rows belong at the top, in view.
const NOT_HELD = { disabled: true };
// Each spare row costs a render.
const SPARE_POINTS = 100;
const USUAL_ROW_HEIGHT = 96;

/** A list of `RecordRow`s of any length. It draws only those in view. */
export function RecordList<Item extends { id: string }>(
  props: Props<Item>,
): ReactElement {
  const screenful = Math.ceil(useWindowDimensions().height / USUAL_ROW_HEIGHT);
  // FlashList measures and places every row before it shows one, so a plain screenful comes first.
  const settled = useDeferredValue(true, false);
  if (!settled && props.data.length > 0) {
    const rows = props.ListHeaderComponent ? screenful / 2 : screenful;
    return (
      <View style={styles.preview}>
        {props.ListHeaderComponent}
        {props.data.slice(0, rows).map((item) => (
          <Fragment key={item.id}>{props.renderItem({ item })}</Fragment>
        ))}
      </View>
    );
  }
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyExtractor={idOf}
      maintainVisibleContentPosition={NOT_HELD}
      overrideProps={{ initialDrawBatchSize: screenful }}
      drawDistance={SPARE_POINTS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, overflow: 'hidden' } });
