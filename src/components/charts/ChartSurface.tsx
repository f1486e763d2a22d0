import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ScrollLockContext } from '../ScrollLockContext';
import { useLayoutWidth } from '../useLayoutWidth';

const SCRUB_THRESHOLD = 8;
const SELECTION_TIMEOUT_MS = 4000;

interface ChartSurfaceProps {
  /** The height before the first layout. The content may be taller. */
  height: number;
  /** The spoken summary. */
  label: string;
  /** `touchX` is the position of the current or recent touch, else null. */
  children: (width: number, touchX: number | null) => ReactNode;
}

/** Measures a chart and tracks touches. A horizontal drag locks the page; a vertical one scrolls it. */
export function ChartSurface({ height, label, children }: ChartSurfaceProps) {
  const { width, onLayout } = useLayoutWidth();
  const setScrollLocked = useContext(ScrollLockContext);
  const [touchX, setTouchX] = useState<number | null>(null);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const origin = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  useEffect(() => {
    if (!isScrubbing) return undefined;
    setScrollLocked(true);
    return () => setScrollLocked(false);
  }, [isScrubbing, setScrollLocked]);

  useEffect(() => {
    if (touchX === null || isScrubbing) return undefined;
    const timer = setTimeout(() => setTouchX(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [touchX, isScrubbing]);

  const startTouch = ({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) => {
    origin.current = { pageX, pageY, locationX };
  };

  const moveTouch = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const deltaX = pageX - origin.current.pageX;
    const deltaY = pageY - origin.current.pageY;
    if (!isScrubbing && Math.abs(deltaX) <= Math.max(SCRUB_THRESHOLD, Math.abs(deltaY))) return;
    setIsScrubbing(true);
    setTouchX(origin.current.locationX + deltaX);
  };

  const endTouch = () => {
    if (!isScrubbing) setTouchX(origin.current.locationX);
    setIsScrubbing(false);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ minHeight: height }}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startTouch}
      onResponderMove={moveTouch}
      onResponderRelease={endTouch}
      onResponderTerminationRequest={() => !isScrubbing}
      onResponderTerminate={() => setIsScrubbing(false)}
    >
      <View style={styles.content}>{width > 0 && children(width, touchX)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
