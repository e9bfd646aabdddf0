import type { LucideIcon } from 'lucide-react-native';
import type { Action } from './action';
import { createStyles, MIN_TARGET_SIZE, radii, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

export interface IconAction extends Action {
  icon: LucideIcon;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

/** `label` is read by screen readers. */
export function IconButton({
  icon: Icon,
  label,
  color = 'accent',
  isFilled,
  isDisabled,
  onPress,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isFilled && styles.filled]}
      onPress={onPress}
    >
      <Icon aria-hidden size={22} color={isFilled ? colors.onAccent : colors[color]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.accent },
}));
