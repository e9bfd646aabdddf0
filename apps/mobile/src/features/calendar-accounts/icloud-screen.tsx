import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { useOpenUrl } from '../events/use-open-url';
import { useConnectICloudMutation } from './connections-api';

const APPLE_ACCOUNT_URL = 'https://account.apple.com';

export function ICloudScreen() {
  const parameters = useLocalSearchParams<{ username?: string }>();
  const openUrl = useOpenUrl();
  const [username, setUsername] = useState(parameters.username ?? '');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [connectICloud, { data: result, isLoading }] = useConnectICloudMutation();
  const isConnected = result?.refusalMessage === null;
  const isFocused = useIsFocused();
  const credentials = { username: username.trim(), password: password.trim() };

  useEffect(() => {
    if (isConnected && isFocused) {
      router.back();
    }
  }, [isConnected, isFocused]);

  function submitCredentials(): void {
    setIsSubmitted(true);
    if (credentials.username !== '' && credentials.password !== '' && !isLoading) {
      void connectICloud(credentials);
    }
  }

  return (
    <FormScreen title="Connect iCloud">
      <View style={styles.content}>
        <Text color="secondaryText">
          iCloud connects with an app-specific password, not your usual one. You can revoke it at any time.
        </Text>
        <Card>
          <Row
            title="1. Sign in to your Apple Account"
            subtitle="Opens account.apple.com"
            color="accent"
            hasChevron
            onPress={() => openUrl(APPLE_ACCOUNT_URL)}
          />
          <Row title="2. Choose Sign-In and Security, then App-Specific Passwords" />
          <Row title="3. Create a password and paste it below" />
        </Card>
        <Card>
          <TextField
            label="Apple Account email"
            value={username}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            errorMessage={isSubmitted && credentials.username === '' ? 'Enter your email address.' : null}
            onChangeText={setUsername}
          />
          <TextField
            label="App-specific password"
            value={password}
            placeholder="xxxx-xxxx-xxxx-xxxx"
            secureTextEntry
            autoComplete="off"
            autoCapitalize="none"
            enterKeyHint="go"
            errorMessage={
              isSubmitted && credentials.password === '' ? 'Paste the password.' : result?.refusalMessage
            }
            onChangeText={setPassword}
            onSubmitEditing={submitCredentials}
          />
        </Card>
        <Button label="Connect" isLoading={isLoading} onPress={submitCredentials} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.large, paddingTop: spacing.small } });
