import { createContext, useEffect, useState, useSyncExternalStore, type PropsWithChildren } from 'react';
import { useServices } from '../platform/use-services';
import { useRequiredContext } from '../ui/use-required-context';
import { createSessionManager, type SessionManager } from './create-session-manager';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));
  useEffect(() => manager.startSession(), [manager]);
  return <SessionContext value={manager}>{children}</SessionContext>;
}

export function useSession() {
  const manager = useRequiredContext(SessionContext, 'SessionContext');
  const state = useSyncExternalStore(manager.subscribe, manager.getState);
  const orphanedAccountId = useSyncExternalStore(manager.subscribe, manager.getOrphanedAccountId);
  return { ...manager, state, orphanedAccountId };
}
