import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods, SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { create } from 'zustand';
import type { RowAction } from './row-action';
import { RowActionButton } from './row-action-button';
import { useStyles } from './swipe-row.styles';

const ACTION_WIDTH = 84;

const useSwipedItemStore = create<{ swipedItemId: string | null }>(() => ({ swipedItemId: null }));

function clearSwipedItem(itemId: string): void {
  if (useSwipedItemStore.getState().swipedItemId === itemId) useSwipedItemStore.setState({ swipedItemId: null });
}

interface SwipeRowProps extends PropsWithChildren {
  itemId: string;
  /** A swipe to the right runs it. */
  leadingAction?: RowAction;
  /** A swipe to the left reveals them. */
  trailingActions: RowAction[];
  isDisabled?: boolean;
}

/** One row is open at a time. `children` needs an opaque background. */
export function SwipeRow({
  itemId,
  leadingAction,
  trailingActions,
  isDisabled,
  children,
}: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiped = useSwipedItemStore(({ swipedItemId }) => swipedItemId === itemId);

  // The cleanup runs when another row is swiped, and when the list recycles this one for another item.
  useEffect(() => {
    if (!isSwiped || isDisabled) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable?.close();
      clearSwipedItem(itemId);
    };
  }, [isSwiped, isDisabled, itemId]);

  function runAction(action: RowAction): void {
    swipeableRef.current?.close();
    action.onPress();
  }

  // The buttons are mounted only during a swipe, which keeps a scrolling row cheap.
  function renderActions(actions: RowAction[]): ReactElement {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map((action) => (
            <RowActionButton key={action.label} {...action} isTinted onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDisabled}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={leadingAction && (() => renderActions([leadingAction]))}
      renderRightActions={() => renderActions(trailingActions)}
      onSwipeableOpenStartDrag={() => useSwipedItemStore.setState({ swipedItemId: itemId })}
      onSwipeableWillOpen={(direction) => {
        if (leadingAction && direction === SwipeDirection.RIGHT) runAction(leadingAction);
      }}
      onSwipeableClose={() => clearSwipedItem(itemId)}
    >
      {children}
    </Swipeable>
  );
}
