import { MAX_NOTE_BYTES } from '@planner/core/sync/validate-fields';
import type { DOMProps } from 'expo/dom';
import { Suspense, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography, useTheme } from '../../ui/theme';
import type { EditorSettings } from './dom/create-editor';
import type { EditorActions } from './editor-protocol';
import { MarkdownEditor } from './markdown-editor';
import type { EditorRefValue } from './use-editor-handle';

const WEB_VIEW_PROPS: DOMProps = {
  // react-native-webview has the keyboard options below.
  useExpoDOMWebView: false,
  // The native toolbar takes the place of iOS's form bar.
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  // CodeMirror scrolls its own content, and Screen already avoids the keyboard and the safe areas.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  // Android would otherwise apply the system font scale a second time.
  textZoom: 100,
};

interface EditorHostProps extends EditorActions, Omit<EditorSettings, 'maxBytes'> {
  ref: Ref<EditorRefValue>;
  /** Must remount the host, because Android cannot reload a WebView whose process has ended. */
  onProcessTerminated: () => void;
}

export function EditorHost({ onProcessTerminated, ...editorProps }: EditorHostProps) {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.host}>
      <Suspense>
        <MarkdownEditor
          {...editorProps}
          colors={colors}
          isDark={isDark}
          fontSize={typography.body.fontSize * fontScale}
          maxBytes={MAX_NOTE_BYTES}
          dom={{
            ...WEB_VIEW_PROPS,
            onContentProcessDidTerminate: onProcessTerminated,
            onRenderProcessGone: onProcessTerminated,
          }}
        />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
