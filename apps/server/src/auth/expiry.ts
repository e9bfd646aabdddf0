import type { Clock } from '@planner/core/time/clock';

export function getExpiry(clock: Clock, lifetimeMs: number): Date {
  return new Date(clock.getNow().getTime() + lifetimeMs);
}

export function isExpired(clock: Clock, { expiresAt }: { expiresAt: Date }): boolean {
  return expiresAt <= clock.getNow();
}
