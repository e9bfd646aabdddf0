import { Platform } from 'react-native';
import { spacing } from './theme';

/** Margins and keyboard behavior for a screen's ScrollView or FlashList. */
export const scrollProps = {
  contentContainerStyle: { paddingHorizontal: spacing.large, paddingBottom: spacing.extraLarge },
  keyboardShouldPersistTaps: 'handled',
  // react-native-web treats every scroll as a drag, also a programmatic one.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
