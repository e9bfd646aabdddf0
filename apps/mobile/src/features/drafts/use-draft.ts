import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useAccount } from '../../account/use-account';
import { createDraftStore } from './create-draft-store';

/** Returns the text of a field, which survives termination of the app. */
export function useDraft(name: string) {
  const account = useAccount();
  const store = useMemo(() => createDraftStore(account, name), [account, name]);
  const text = useSyncExternalStore(store.subscribe, store.getText);

  useEffect(() => {
    store.restoreText().catch(account.services.reportError);
  }, [account, store]);

  return { text, setText: store.setText, submitText: store.submitText };
}
