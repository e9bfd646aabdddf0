import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Account } from '../account/open-account';
import { describeFailure, type Failure } from './describe-failure';

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Adapts a core function, with no argument or one argument after its context, to an RTK Query `queryFn`. */
export function createQueryFn<Result>(run: (account: Account) => Promise<Result>): QueryFn<void, Result>;
export function createQueryFn<Argument, Result>(
  run: (account: Account, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result>;
export function createQueryFn(
  run: (account: Account, argument: unknown) => Promise<unknown>,
): QueryFn<unknown, unknown> {
  return async (argument, { extra }) => {
    const account = extra as Account;
    try {
      // RTK Query requires data that is not undefined.
      return { data: (await run(account, argument)) ?? null };
    } catch (error) {
      return { error: describeFailure(account.services, error) };
    }
  };
}
