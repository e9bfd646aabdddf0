import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Screen } from './screen';
import { scrollProps } from './scroll-props';
import { MIN_TARGET_SIZE } from './theme';

interface FormScreenProps {
  title: string;
  headerRight?: ReactNode;
  footer?: ReactNode;
}

/** A scrolling screen under the native stack header. It keeps the focused input above the keyboard. */
export function FormScreen({ title, headerRight, footer, children }: PropsWithChildren<FormScreenProps>) {
  return (
    <Screen footer={footer}>
      <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />
      <KeyboardAwareScrollView {...scrollProps} bottomOffset={2 * MIN_TARGET_SIZE}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
