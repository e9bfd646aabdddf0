export { CalendarAccountsScreen as default } from '../../../features/calendar-accounts/calendar-accounts-screen';
