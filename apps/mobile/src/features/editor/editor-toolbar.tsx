import type { LucideIcon } from 'lucide-react-native';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListIndentDecrease from 'lucide-react-native/icons/list-indent-decrease';
import ListIndentIncrease from 'lucide-react-native/icons/list-indent-increase';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo2 from 'lucide-react-native/icons/redo-2';
import SquareCheck from 'lucide-react-native/icons/square-check';
import TextQuote from 'lucide-react-native/icons/text-quote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { TextButton } from '../../ui/text-button';
import { createStyles, spacing } from '../../ui/theme';
import type { EditorCommand } from './editor-protocol';

const BUTTONS: { command: EditorCommand; label: string; icon: LucideIcon }[] = [
  { command: 'undo', label: 'Undo', icon: Undo2 },
  { command: 'heading', label: 'Heading', icon: Heading },
  { command: 'bold', label: 'Bold', icon: Bold },
  { command: 'checklist', label: 'Checklist', icon: SquareCheck },
  { command: 'bullet', label: 'Bulleted list', icon: List },
  { command: 'tag', label: 'Tag', icon: Hash },
  { command: 'link', label: 'Link to note', icon: Link },
  { command: 'italic', label: 'Italic', icon: Italic },
  { command: 'numbered', label: 'Numbered list', icon: ListOrdered },
  { command: 'indent', label: 'Indent', icon: ListIndentIncrease },
  { command: 'outdent', label: 'Outdent', icon: ListIndentDecrease },
  { command: 'quote', label: 'Quote', icon: TextQuote },
  { command: 'code', label: 'Code', icon: Code },
  { command: 'redo', label: 'Redo', icon: Redo2 },
];

interface EditorToolbarProps {
  onCommand: (command: EditorCommand) => void;
  /** Absent in a template, whose line ids would be copied into every note made from it. */
  onMakeTask?: () => void;
}

export function EditorToolbar({ onCommand, onMakeTask }: EditorToolbarProps) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="always">
        {BUTTONS.map(({ command, label, icon }) => (
          <IconButton
            key={command}
            icon={icon}
            label={label}
            color="text"
            onPress={() => onCommand(command)}
          />
        ))}
      </ScrollView>
      {onMakeTask && (
        <View style={styles.mainAction}>
          <TextButton label="Make task" onPress={onMakeTask} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.tiny },
  mainAction: {
    paddingHorizontal: spacing.medium,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
}));
