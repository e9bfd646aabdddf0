import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import type { RepeatPreview } from '@planner/core/tasks/series/repeat-form';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { useFormatters, useRegion } from '../../time/time-hooks';

const NO_BREAK_SPACE = '\u00A0';

export function RepeatSummary({ preview: { repeatRule, dates, errors } }: { preview: RepeatPreview }) {
  const styles = useStyles();
  const { locale } = useRegion();
  const { formatRelativeDate } = useFormatters();
  if (errors.rule !== undefined) {
    return (
      <Text role="alert" color="danger">
        {errors.rule}
      </Text>
    );
  }
  if (repeatRule === null) {
    return null;
  }
  const dateLabels = dates.map((date) => formatRelativeDate(date).replaceAll(' ', NO_BREAK_SPACE));
  return (
    <View aria-live="polite" style={styles.summary}>
      <Text variant="headline">{describeRepeatRule(repeatRule, locale)}</Text>
      <Text variant="detail">{dateLabels.join(' · ')}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  summary: {
    gap: spacing.tiny,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.accentSurface,
  },
}));
