import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import { useFinishOAuthFlowMutation } from './oauth-api';
import { getOAuthReturnPath, type OAuthParameters } from './oauth-flow';

/** Redeems the browser's response, then returns to the screen that started the flow. A failure is a toast there. */
export function ConnectedScreen() {
  const account = useAccount();
  const { colors } = useTheme();
  const { code, state, error } = useLocalSearchParams<OAuthParameters>();
  const [finishOAuthFlow, { isSuccess, isError }] = useFinishOAuthFlowMutation();
  const isFinished = isSuccess || isError;

  useEffect(() => {
    void finishOAuthFlow({ code, state, error });
  }, [code, error, finishOAuthFlow, state]);

  useEffect(() => {
    if (isFinished) {
      getOAuthReturnPath(account).then((path) => router.dismissTo(path), account.services.reportError);
    }
  }, [account, isFinished]);

  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text role="status" color="secondaryText">
          Connecting your account…
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.large },
});
