import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme';
import { openPaywall } from './open-paywall';
import { useIsReadOnly, useSubscriptionStatus } from './use-subscription';

export function ReadOnlyBanner() {
  const isReadOnly = useIsReadOnly();
  const { title } = useSubscriptionStatus();
  if (!isReadOnly) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Banner
        message={`${title}. Your planner is read-only.`}
        action={{ label: 'See plans', onPress: openPaywall }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.large, paddingVertical: spacing.tiny },
});
