import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from './theme';

/** Wraps chips onto several lines or, with `isScrollable`, scrolls them from edge to edge of the screen. */
export function ChipGroup({ isScrollable, children }: PropsWithChildren<{ isScrollable?: boolean }>) {
  if (!isScrollable) {
    return <View style={styles.wrappingGroup}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { gap: spacing.small, paddingHorizontal: spacing.large },
});
