import { MAX_QUERY_LENGTH } from '@planner/core/search/parse-search-query';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { TextInput } from '../../ui/text-input';
import { createStyles, radii, spacing, useTheme } from '../../ui/theme';

interface SearchBarProps {
  label: string;
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

/** A search field for a Screen's footer. `children` follow the field. */
export function SearchBar({
  label,
  text,
  autoFocus,
  onChangeText,
  children,
}: PropsWithChildren<SearchBarProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Search aria-hidden size={18} color={colors.secondaryText} />
        <TextInput
          label={label}
          placeholder={label}
          role="searchbox"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          onChangeText={onChangeText}
        />
        {text !== '' && (
          <IconButton icon={X} label="Clear search" color="secondaryText" onPress={() => onChangeText('')} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.medium,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  input: { flex: 1, paddingHorizontal: spacing.small },
}));
