import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { MIN_TARGET_SIZE, spacing, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  value?: string;
  color?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** When given, the row is one option of a choice and has the radio role. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** A row of a Card in a form, a menu or Settings. */
export function Row(props: RowProps) {
  const {
    title,
    subtitle,
    value,
    color = 'text',
    icon: Icon,
    leading,
    trailing,
    hasChevron,
    isSelected,
    onPress,
  } = props;
  const { colors } = useTheme();
  const content = (
    <>
      {Icon && <Icon aria-hidden size={20} color={color === 'text' ? colors.secondaryText : colors[color]} />}
      {leading}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text color={color} style={styles.text}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondaryText" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Check aria-hidden size={20} color={colors.accent} />}
      {hasChevron && <ChevronRight aria-hidden size={18} color={colors.outline} />}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE + spacing.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  content: { flex: 1, paddingVertical: spacing.medium },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
