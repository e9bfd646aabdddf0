import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';

// The grid's geometry is fixed, so its text scales less than other text.
const MAX_FONT_SCALE = 1.3;

export const GRID_LINE_HEIGHT = 15;

/** One line of small text in the time grid or the month grid. */
export function GridText({ style, ...props }: ComponentProps<typeof Text>) {
  return (
    <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, style]} {...props} />
  );
}

const styles = StyleSheet.create({ text: { fontSize: 12, lineHeight: GRID_LINE_HEIGHT } });
