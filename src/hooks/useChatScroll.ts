import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const BOTTOM_TOLERANCE = 24;

interface ScrollMetrics {
  offset: number;
  contentHeight: number;
  viewportHeight: number;
}

function isNearBottom({ offset, contentHeight, viewportHeight }: ScrollMetrics): boolean {
  return contentHeight - viewportHeight - offset <= BOTTOM_TOLERANCE;
}

/** The list also moves up to compensate for a change of size, which is not the user's doing. */
function isUserScrollUp(previous: ScrollMetrics, current: ScrollMetrics): boolean {
  return (
    current.offset < previous.offset &&
    Math.abs(current.contentHeight - previous.contentHeight) < 1 &&
    Math.abs(current.viewportHeight - previous.viewportHeight) < 1
  );
}

/**
 * Keeps a list at its bottom through every change of its content or size, until the user scrolls
 * up. FlashList's own option measures the distance after a change, so a tall one makes it let go.
 */
export function useChatScroll<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const [isAtBottom, setIsAtBottom] = useState(true);
  const isFollowingRef = useRef(true);
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const lastScrollRef = useRef<ScrollMetrics>(undefined);

  const scrollToBottom = useCallback(() => {
    isFollowingRef.current = true;
    setIsAtBottom(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  /** Lets the next change of size leave the bottom, so that a row expands in place. */
  const holdPosition = useCallback(() => {
    isFollowingRef.current = false;
  }, []);

  const handleResize = (change: Partial<ScrollMetrics>) => {
    metricsRef.current = { ...metricsRef.current, ...change };
    if (isFollowingRef.current || isNearBottom(metricsRef.current)) scrollToBottom();
    else setIsAtBottom(false);
  };

  const handleScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const metrics = {
      offset: nativeEvent.contentOffset.y,
      contentHeight: nativeEvent.contentSize.height,
      viewportHeight: nativeEvent.layoutMeasurement.height,
    };
    const previous = lastScrollRef.current;
    metricsRef.current = lastScrollRef.current = metrics;
    if (isNearBottom(metrics)) isFollowingRef.current = true;
    else if (previous && isUserScrollUp(previous, metrics)) isFollowingRef.current = false;
    setIsAtBottom(isFollowingRef.current);
  };

  const scrollProps = {
    onScroll: handleScroll,
    onLoad: scrollToBottom,
    onContentSizeChange: (_width: number, contentHeight: number) => handleResize({ contentHeight }),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      handleResize({ viewportHeight: nativeEvent.layout.height }),
  };
  return { isAtBottom, scrollToBottom, holdPosition, scrollProps };
}
