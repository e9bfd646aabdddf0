import { OnboardingGuard } from '../../../features/onboarding/onboarding-guard';
import { TabsLayout } from '../../../navigation/tabs-layout';

export default function GuardedTabsLayout() {
  return (
    <OnboardingGuard>
      <TabsLayout />
    </OnboardingGuard>
  );
}
