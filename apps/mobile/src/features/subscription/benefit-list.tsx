import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';

const BENEFITS = [
  { Icon: CalendarCheck, text: 'Calendars, tasks, notes and a daily log' },
  { Icon: MonitorSmartphone, text: 'One subscription for all your devices' },
  { Icon: ShieldCheck, text: 'No ads, no tracking and no AI' },
];

export function BenefitList() {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ Icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon aria-hidden size={20} color={colors.accent} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium, paddingVertical: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
