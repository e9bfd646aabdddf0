export { SignInMethodsScreen as default } from '../../../features/account-settings/sign-in-methods-screen';
