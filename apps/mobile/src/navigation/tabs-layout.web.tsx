import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../ui/theme';
import { TABS } from './tabs';

const MIN_SIDEBAR_WINDOW_WIDTH = 900;
const SIDEBAR_WIDTH = 220;
const TAB_BAR_HEIGHT = 58;

export function TabsLayout() {
  const { colors } = useTheme();
  const hasSidebar = useWindowDimensions().width >= MIN_SIDEBAR_WINDOW_WIDTH;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasSidebar ? 'left' : 'bottom',
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarActiveBackgroundColor: hasSidebar ? colors.accentSurface : undefined,
        tabBarStyle: [
          { backgroundColor: colors.surface },
          hasSidebar ? { minWidth: SIDEBAR_WIDTH } : { height: TAB_BAR_HEIGHT, borderTopWidth: 0 },
        ],
      }}
    >
      {TABS.map(({ name, title, WebIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <WebIcon color={color} size={22} aria-hidden /> }}
        />
      ))}
    </Tabs>
  );
}
