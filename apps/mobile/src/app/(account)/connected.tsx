export { ConnectedScreen as default } from '../../features/oauth/connected-screen';
