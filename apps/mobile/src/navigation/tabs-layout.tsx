import { NativeTabs } from 'expo-router/native-tabs';
import { Platform } from 'react-native';
import { useTheme } from '../ui/theme';
import { TABS } from './tabs';

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={colors.surface}
      indicatorColor={colors.accentSurface}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ name, title, iosIcon, androidIcon }) => (
        // On iOS the tab bar is part of the safe area, which Screen already applies.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === 'ios'}>
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={iosIcon} md={androidIcon} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
