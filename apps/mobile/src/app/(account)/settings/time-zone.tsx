export { TimeZoneScreen as default } from '../../../features/settings/time-zone-screen';
