import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/store-hooks';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';

/** Shows that the device is offline or is in a long download, and nothing otherwise. */
export function SyncIndicator() {
  const { phase, progress } = useAppSelector((state) => state.sync);
  const { colors } = useTheme();
  if (progress === null && phase !== 'offline') {
    return null;
  }
  const Icon = progress === null ? CloudOff : CloudDownload;
  return (
    <View style={styles.indicator}>
      <Icon aria-hidden size={14} color={colors.secondaryText} />
      <Text variant="caption" color="secondaryText">
        {progress === null ? 'Offline' : `Syncing ${Math.floor(progress * 100)}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
  },
});
