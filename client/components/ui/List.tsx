import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomClearance } from './clearance';
import { ListCell } from './ListCell';
import { ErrorNotice } from './Notice';
import { FailedState, LoadingState } from './States';

interface Props<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'onRefresh' | 'refreshing'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown only when there are no items and nothing is loading or has failed. */
  empty: ReactElement | null;
  /** Scrolls with the items. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The first page, or the next one, is on its way. */
  loading?: boolean;
  error?: unknown;
  onRetry?: () => void;
  columns?: number;
  /** The list returns to its top when this changes, as it should for a new search. */
  resetKey?: unknown;
}

/** The one virtual list, with its loading, failed, empty and paging states. It spans its screen or sheet. */
export function List<Item>(props: Props<Item>): ReactNode {
  const {
    items,
    keyOf,
    renderItem,
    empty,
    header,
    footer,
    loading,
    error,
    onRetry,
    columns = 1,
    resetKey,
    ...rest
  } = props;
  const list = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useBottomClearance();

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function status(): ReactNode {
    if (loading) return <LoadingState />;
    if (items.length > 0) return <ErrorNotice error={error} onRetry={onRetry} />;
    return error && onRetry ? <FailedState error={error} onRetry={onRetry} /> : empty;
  }

  return (
    <FlashList
      {...rest}
      ref={list}
      data={items}
      keyExtractor={keyOf}
      numColumns={columns}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => <View className="grow px-1.5 pb-3">{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 px-1.5 pb-3">{header}</View> : null}
      ListFooterComponent={
        <View className="gap-3 px-1.5">
          {status()}
          {footer}
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: 10, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}
