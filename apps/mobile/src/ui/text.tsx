import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

// A large title is already twice the body size, and one word must fit a 320 pt screen.
const MAX_LARGE_TITLE_SCALE = 1.5;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'largeTitle' ? MAX_LARGE_TITLE_SCALE : undefined}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
