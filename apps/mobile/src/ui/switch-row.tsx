import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './row';
import { useTheme } from './theme';

const THUMB_COLOR = '#FFFFFF';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={THUMB_COLOR}
          // react-native-web has its own prop for the thumb of a switch that is on.
          {...Platform.select({ web: { activeThumbColor: THUMB_COLOR } })}
          style={{ alignSelf: 'center' }}
          onValueChange={onChange}
        />
      }
    />
  );
}
