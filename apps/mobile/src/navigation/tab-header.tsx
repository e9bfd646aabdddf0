import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReconnectBanner } from '../features/calendar-accounts/reconnect-banner';
import { ReadOnlyBanner } from '../features/subscription/read-only-banner';
import { SyncBanner } from '../features/sync/sync-banner';
import { SyncIndicator } from '../features/sync/sync-indicator';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { MIN_TARGET_SIZE, spacing } from '../ui/theme';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** The tab's own controls, beside the title. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.row}>
          <Text variant="caption" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
          <SyncIndicator />
          <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
          <IconButton icon={Settings2} label="Settings" onPress={() => router.push('/settings')} />
        </View>
        <View style={[styles.row, styles.titleRow]}>
          <Text variant="largeTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          <View style={styles.row}>{children}</View>
        </View>
        <View style={styles.banners}>
          <SyncBanner />
          <ReconnectBanner />
        </View>
      </View>
      <ReadOnlyBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.large, paddingRight: spacing.tiny },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TARGET_SIZE },
  subtitle: { flex: 1, alignSelf: 'flex-end' },
  titleRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  banners: { gap: spacing.small, paddingRight: spacing.medium },
  title: { flexGrow: 1, flexShrink: 1 },
});
