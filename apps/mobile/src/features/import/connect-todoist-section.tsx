import type { OAuthResponse } from '@planner/core/api/oauth-endpoints';
import { readTodoistAccount } from '@planner/core/import/todoist/read-todoist-account';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../account/use-account';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { useOAuth } from '../oauth/use-oauth';
import { openPaywall } from '../subscription/open-paywall';
import { useIsReadOnly } from '../subscription/use-subscription';
import { consumeTodoistConsent } from './todoist-consent';
import type { ImportLoader } from './use-import-flow';

/** Opens Todoist's consent page, and calls `onLoad` when the user returns from it with a code. */
export function ConnectTodoistSection({ onLoad }: { onLoad: (load: ImportLoader) => void }) {
  const account = useAccount();
  const isFocused = useIsFocused();
  const isReadOnly = useIsReadOnly();
  const { startOAuth } = useOAuth();

  const loadTasks = useEffectEvent((response: OAuthResponse | null) => {
    if (response !== null) {
      onLoad((options) => readTodoistAccount(account, response, options));
    }
  });

  useEffect(() => {
    if (isFocused) {
      consumeTodoistConsent(account).then((response) => loadTasks(response), account.services.reportError);
    }
  }, [account, isFocused]);

  return (
    <>
      <SectionHeader title="Use your account" />
      <Card>
        <Row
          title="Connect Todoist"
          subtitle="Reads your open tasks once, then disconnects. Nothing changes in Todoist."
          color="accent"
          hasChevron
          onPress={() => (isReadOnly ? openPaywall() : void startOAuth('todoist', '/import?source=todoist'))}
        />
      </Card>
    </>
  );
}
