import type { CalendarItem } from '@planner/core/calendar/layout/calendar-items';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { createStyles, spacing, useTheme } from '../../ui/theme';
import { GridText } from './grid-text';

interface ItemBoxProps {
  item: CalendarItem;
  titleLineCount?: number;
  detail?: string;
  /** Fits a row of the month grid. */
  isCompact?: boolean;
}

/** Draws an event as a box tinted with its calendar's color, and a task as a hollow box. */
export function ItemBox({ item, titleLineCount = 1, detail, isCompact = false }: ItemBoxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isDone = item.type === 'task' && item.isDone;
  return (
    <View style={[styles.box, item.type === 'task' && styles.taskBox, isDone && styles.doneBox]}>
      {item.type === 'event' && (
        <>
          <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: item.event.color }]} />
          <View style={{ width: isCompact ? 2 : 3, backgroundColor: item.event.color }} />
        </>
      )}
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <GridText
          numberOfLines={titleLineCount}
          color={isDone ? 'secondaryText' : 'text'}
          style={[styles.title, isCompact && styles.compactTitle, isDone && styles.doneTitle]}
        >
          {item.title}
        </GridText>
        {detail !== undefined && <GridText>{detail}</GridText>}
      </View>
      {item.type === 'event' && item.event.isPending && (
        <View style={styles.pendingIcon}>
          <Clock aria-hidden size={11} color={colors.text} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: colors.background,
  },
  taskBox: { borderWidth: 1, borderColor: colors.accent },
  doneBox: { borderColor: colors.outline },
  tint: { opacity: 0.22 },
  content: { flex: 1, overflow: 'hidden', paddingVertical: spacing.tiny, paddingLeft: spacing.tiny },
  compactContent: { justifyContent: 'center', paddingVertical: 0, paddingLeft: 2 },
  title: { fontWeight: '600' },
  // The box clips the title, because an ellipsis would replace two of its few characters.
  compactTitle: { minWidth: '150%', fontSize: 11, fontWeight: '500' },
  doneTitle: { textDecorationLine: 'line-through' },
  pendingIcon: { padding: 2 },
}));
