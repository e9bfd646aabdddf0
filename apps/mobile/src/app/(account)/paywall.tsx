export { PaywallScreen as default } from '../../features/subscription/paywall-screen';
