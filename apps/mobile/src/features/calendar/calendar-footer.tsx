import type { LocalDate } from '@planner/core/time/local-date';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { ColorDot } from '../../ui/color-dot';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import {
  useListConnectionsQuery,
  useSetCalendarVisibilityMutation,
} from '../calendar-accounts/connections-api';
import { openEventForm } from '../events/open-event-form';

/** A badge for each calendar, which shows or hides it, and the button that creates an event on `date`. */
export function CalendarFooter({ date }: { date: LocalDate }) {
  const { data: connections } = useListConnectionsQuery();
  const [setCalendarVisibility] = useSetCalendarVisibilityMutation();
  const calendars = connections?.flatMap((connection) => connection.calendars);
  return (
    <View style={styles.footer}>
      <View style={styles.badges}>
        <ChipGroup isScrollable>
          {calendars?.length === 0 && (
            <Chip
              variant="tinted"
              label="Connect a calendar"
              onPress={() => router.push('/settings/calendars')}
            />
          )}
          {calendars?.map(({ id, name, color, visible }) => (
            <Touchable
              key={id}
              role="checkbox"
              aria-checked={visible}
              style={styles.badge}
              onPress={() => void setCalendarVisibility({ id, visible: !visible })}
            >
              <ColorDot color={color} isHollow={!visible} />
              <Text
                variant="detail"
                color={visible ? 'text' : 'secondaryText'}
                numberOfLines={1}
                style={[styles.name, !visible && styles.hiddenName]}
              >
                {name}
              </Text>
            </Touchable>
          ))}
        </ChipGroup>
      </View>
      <IconButton icon={Plus} label="New event" isFilled onPress={() => openEventForm({ date })} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
    paddingRight: spacing.large,
  },
  badges: { flex: 1 },
  badge: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.small,
  },
  name: { maxWidth: 160 },
  hiddenName: { textDecorationLine: 'line-through' },
});
