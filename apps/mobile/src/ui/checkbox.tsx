import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { Action } from './action';
import { createStyles, MIN_TARGET_SIZE, radii, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

interface CheckboxProps extends Action {
  isChecked: boolean;
  /** The outline while unchecked. */
  color?: ColorName;
}

export function Checkbox({ label, isChecked, color = 'outline', onPress }: CheckboxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.circle, isChecked ? styles.checkedCircle : { borderColor: colors[color] }]}>
        {isChecked && <Check aria-hidden size={14} strokeWidth={3} color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  checkedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
