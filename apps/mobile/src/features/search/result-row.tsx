import type { HighlightedText } from '@planner/core/search/highlight-matches';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, spacing, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function Highlights({ text, matches }: HighlightedText) {
  const styles = useStyles();
  return (
    <>
      {matches.map(({ from, to }, index) => (
        <Fragment key={index}>
          {text.slice(matches[index - 1]?.to, from)}
          <NativeText testID="search-match" style={styles.match}>
            {text.slice(from, to)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.to)}
    </>
  );
}

interface ResultRowProps {
  icon?: LucideIcon;
  title: HighlightedText;
  snippet: HighlightedText;
  detail: string;
  onPress: () => void;
}

export function ResultRow({ icon: Icon, title, snippet, detail, onPress }: ResultRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {Icon && <Icon aria-hidden size={20} color={colors.secondaryText} />}
      <View style={styles.content}>
        <Text variant="headline" numberOfLines={2}>
          {title.text === '' ? 'Untitled' : <Highlights {...title} />}
        </Text>
        {snippet.text !== '' && (
          <Text variant="detail" color="secondaryText" numberOfLines={2}>
            <Highlights {...snippet} />
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  content: { flex: 1, gap: 2 },
  match: { fontWeight: '600', color: colors.accent, backgroundColor: colors.accentSurface },
}));
