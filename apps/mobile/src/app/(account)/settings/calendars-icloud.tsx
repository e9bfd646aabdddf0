export { ICloudScreen as default } from '../../../features/calendar-accounts/icloud-screen';
