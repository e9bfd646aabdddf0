import { createQueryFn } from '../../store/create-query-fn';
import { remoteApi } from '../../store/remote-api';
import { finishOAuthFlow, startOAuthFlow } from './oauth-flow';

export const oauthApi = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    startOAuthFlow: build.mutation({ queryFn: createQueryFn(startOAuthFlow) }),
    finishOAuthFlow: build.mutation({ queryFn: createQueryFn(finishOAuthFlow) }),
  }),
});

export const { useStartOAuthFlowMutation, useFinishOAuthFlowMutation } = oauthApi;
