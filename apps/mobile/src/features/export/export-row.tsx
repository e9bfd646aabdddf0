import { ActivityIndicator } from 'react-native';
import { Row } from '../../ui/row';
import { useTheme } from '../../ui/theme';
import { useSaveExportMutation } from './export-api';

export function ExportRow() {
  const { colors } = useTheme();
  // The shared key keeps a running export visible, and single, when the screen is reopened.
  const [saveExport, { isLoading }] = useSaveExportMutation({ fixedCacheKey: 'export' });
  return (
    <Row
      title="Export .zip"
      subtitle={isLoading ? 'Preparing your export…' : 'Every note as Markdown, and your tasks'}
      trailing={isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      onPress={isLoading ? undefined : () => void saveExport()}
    />
  );
}
