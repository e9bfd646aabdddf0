import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Pager } from './use-pager';

function Page({ pager, index, children }: PropsWithChildren<{ pager: Pager; index: number }>) {
  const { pageIndex, pageWidth, position } = pager;
  const isCurrent = index === pageIndex;
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * pageWidth }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[isCurrent ? styles.currentPage : styles.adjacentPage, translation]}
    >
      {children}
    </Animated.View>
  );
}

interface PagerViewProps {
  pager: Pager;
  renderPage: (pageIndex: number, isCurrent: boolean) => ReactNode;
}

/** Renders the current page, which determines the height, and the two adjacent ones. */
export function PagerView({ pager, renderPage }: PagerViewProps) {
  const { pageIndex, setPageWidth } = pager;

  function measurePage({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no width on the web.
    if (layout.width > 0) {
      setPageWidth(layout.width);
    }
  }

  return (
    <View style={styles.viewport} onLayout={measurePage}>
      {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => (
        <Page key={index} pager={pager} index={index}>
          {renderPage(index, index === pageIndex)}
        </Page>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  currentPage: { flexGrow: 1 },
  adjacentPage: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
