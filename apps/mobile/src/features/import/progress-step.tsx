import { Stack } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';
import { StepFooter } from './step-footer';

interface Progress {
  processedCount: number;
  totalCount: number;
}

interface ProgressStepProps {
  title: string;
  label: string;
  /** Absent when the amount of work is unknown. */
  progress?: Progress;
  onCancel: () => void;
}

function ProgressBar({ processedCount, totalCount }: Progress) {
  const styles = useStyles();
  const percentage = Math.floor((100 * processedCount) / Math.max(totalCount, 1));
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <Text color="secondaryText">{`${processedCount.toLocaleString()} of ${totalCount.toLocaleString()}`}</Text>
    </>
  );
}

export function ProgressStep({ title, label, progress, onCancel }: ProgressStepProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const footer = (
    <StepFooter>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </StepFooter>
  );
  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title }} />
      <View style={styles.content}>
        <Text variant="title" aria-live="polite">
          {label}
        </Text>
        {progress ? <ProgressBar {...progress} /> : <ActivityIndicator aria-hidden color={colors.accent} />}
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.large,
    padding: spacing.extraLarge,
  },
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: spacing.small, backgroundColor: colors.accent },
}));
