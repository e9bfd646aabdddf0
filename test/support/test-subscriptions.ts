/** Server answers for screen and core tests, whose default date is 2027-03-08. */
export const NO_SUBSCRIPTION = {
  state: 'none',
  expiresAt: null,
  isAutoRenewing: false,
  store: null,
  plan: null,
};
export const TRIAL = { ...NO_SUBSCRIPTION, state: 'trial', expiresAt: '2027-03-13T09:00:00.000Z' };
export const EXPIRED_TRIAL = { ...NO_SUBSCRIPTION, state: 'expired', expiresAt: '2027-03-01T09:00:00.000Z' };
export const MONTHLY_SUBSCRIPTION = {
  state: 'active',
  expiresAt: '2027-04-08T09:00:00.000Z',
  isAutoRenewing: true,
  store: 'appStore',
  plan: 'monthly',
};
