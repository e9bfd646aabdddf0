import { useState } from 'react';
import { useAppDispatch } from '../../store/store-hooks';
import { refreshAccount } from './sync-events';

export function useRefresh() {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshAccount(dispatch);
    setIsRefreshing(false);
  }

  return { isRefreshing, startRefresh: () => void runRefresh() };
}
