import { TRIAL_DAYS } from '@planner/core/subscriptions/subscription';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';
import { useToast } from '../../ui/toast-provider';
import { ConnectCalendarRows } from '../calendar-accounts/connect-calendar-rows';
import { NotificationPermissionRow } from '../reminders/notification-permission-row';
import { SummaryTimeRow } from '../reminders/summary-time-row';
import { useStartTrialMutation } from '../subscription/subscription-api';
import { useSubscription } from '../subscription/use-subscription';

const STEPS = [
  {
    Icon: CalendarDays,
    title: 'Connect your calendars',
    message: 'See all your events in one schedule. They stay with their providers.',
    content: <ConnectCalendarRows />,
  },
  {
    Icon: Bell,
    title: 'Get reminded in time',
    message: 'A reminder comes before each timed task. Snooze it or mark it done right there.',
    content: (
      <Card>
        <NotificationPermissionRow />
      </Card>
    ),
  },
  {
    Icon: Sunrise,
    title: 'Start with a summary',
    message: 'Each morning, see how many events and tasks lie ahead, and what comes first.',
    content: (
      <Card>
        <SummaryTimeRow />
      </Card>
    ),
  },
] as const;

/** The index is in the URL, so a page load keeps the step. */
function showStep(stepIndex: number): void {
  router.setParams({ step: String(stepIndex) });
}

/** Opens Today once the trial has started, on this device or another. */
function useExitAfterTrialStart(): void {
  const subscription = useSubscription();
  const shouldExit = useIsFocused() && subscription !== null && subscription.state !== 'none';
  useEffect(() => {
    if (shouldExit) {
      router.dismissTo('/');
    }
  }, [shouldExit]);
}

function useAndroidBackToPreviousStep(stepIndex: number): void {
  const isEnabled = useIsFocused() && Platform.OS === 'android' && stepIndex > 0;
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      showStep(stepIndex - 1);
      return true;
    });
    return () => listener.remove();
  }, [isEnabled, stepIndex]);
}

export function OnboardingScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const showToast = useToast();
  const [startTrial, { isLoading }] = useStartTrialMutation();
  const step = STEPS[Number(useLocalSearchParams().step)] ?? STEPS[0];
  const stepIndex = STEPS.indexOf(step);
  useExitAfterTrialStart();
  useAndroidBackToPreviousStep(stepIndex);

  async function finishOnboarding(): Promise<void> {
    const { error } = await startTrial();
    if (error === undefined) {
      showToast({ message: `Your ${TRIAL_DAYS}-day free trial has started.` });
    }
  }

  return (
    <FormScreen
      title={`Step ${stepIndex + 1} of ${STEPS.length}`}
      headerRight={<TextButton label="Skip all" onPress={() => void finishOnboarding()} />}
      footer={
        <View style={styles.footer}>
          {stepIndex > 0 && <TextButton label="Back" onPress={() => showStep(stepIndex - 1)} />}
          {stepIndex < STEPS.length - 1 ? (
            <Button label="Next" onPress={() => showStep(stepIndex + 1)} />
          ) : (
            <Button label="Start free trial" isLoading={isLoading} onPress={() => void finishOnboarding()} />
          )}
          <Text variant="caption" color="secondaryText" style={styles.notice}>
            Your first {TRIAL_DAYS} days are free. No payment details needed.
          </Text>
        </View>
      }
    >
      <View style={styles.content}>
        <View style={styles.icon}>
          <step.Icon aria-hidden size={28} color={colors.accent} />
        </View>
        <Text variant="largeTitle" role="heading" aria-level={2}>
          {step.title}
        </Text>
        <Text color="secondaryText">{step.message}</Text>
        {step.content}
        <Text variant="caption" color="secondaryText">
          Optional. You can do this later in Settings.
        </Text>
      </View>
    </FormScreen>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.large, paddingTop: spacing.extraLarge },
  icon: {
    alignSelf: 'flex-start',
    padding: spacing.large,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  footer: { gap: spacing.small, paddingHorizontal: spacing.large, paddingVertical: spacing.medium },
  notice: { textAlign: 'center' },
}));
