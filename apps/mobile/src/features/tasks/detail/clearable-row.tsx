import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../../ui/action';
import { IconButton } from '../../../ui/icon-button';
import { Row, type RowProps } from '../../../ui/row';
import { spacing } from '../../../ui/theme';

/** The button is a sibling of the Row, because a screen reader cannot reach a button inside another. */
export function ClearableRow({ clearAction, ...rowProps }: RowProps & { clearAction: Action | null }) {
  return (
    <View style={styles.container}>
      <View style={[styles.row, clearAction && styles.rowBesideButton]}>
        <Row {...rowProps} />
      </View>
      {clearAction && <IconButton {...clearAction} icon={X} color="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  rowBesideButton: { marginRight: -spacing.medium },
});
