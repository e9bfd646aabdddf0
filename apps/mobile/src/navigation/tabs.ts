import Calendar from 'lucide-react-native/icons/calendar';
import Sun from 'lucide-react-native/icons/sun';

export const TABS = [
  { name: 'index', title: 'Today', iosIcon: 'sun.max', androidIcon: 'light_mode', WebIcon: Sun },
  {
    name: 'calendar',
    title: 'Calendar',
    iosIcon: 'calendar',
    androidIcon: 'calendar_month',
    WebIcon: Calendar,
  },
] as const;
