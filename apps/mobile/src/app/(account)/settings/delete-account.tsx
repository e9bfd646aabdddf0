export { DeleteAccountScreen as default } from '../../../features/account-settings/delete-account-screen';
