export { AccountLayout as default } from '../../navigation/account-layout';

// A screen opened by a link or a notification has the tabs beneath it, so Back works.
export const unstable_settings = { anchor: '(tabs)' };
