import { StyleSheet, View } from 'react-native';
import { radii } from './theme';

export function ColorDot({ color, isHollow = false }: { color: string; isHollow?: boolean }) {
  return <View style={[styles.dot, { borderColor: color }, !isHollow && { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderWidth: 1.5, borderRadius: radii.pill },
});
