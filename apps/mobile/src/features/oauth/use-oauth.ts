import type { OAuthService } from '@planner/core/api/oauth-endpoints';
import { router, usePathname } from 'expo-router';
import { useStartOAuthFlowMutation } from './oauth-api';

/** `startOAuth` asks for access to a service. The /connected route then redeems the code and opens `returnPath`. */
export function useOAuth() {
  const pathname = usePathname();
  const [startOAuthFlow, { isLoading: isStarting }] = useStartOAuthFlowMutation();

  async function startOAuth(service: OAuthService, returnPath = pathname): Promise<void> {
    if (isStarting) {
      return;
    }
    const { data: params } = await startOAuthFlow({ service, returnPath });
    if (params) {
      // On Android the deep link has already opened the route, and navigate does not open it again.
      router.navigate({ pathname: '/connected', params });
    }
  }

  return { startOAuth, isStarting };
}
