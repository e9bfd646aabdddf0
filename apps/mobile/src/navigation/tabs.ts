import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Sun from 'lucide-react-native/icons/sun';

export const TABS = [
  { name: 'index', title: 'Today', iosIcon: 'sun.max', androidIcon: 'light_mode', WebIcon: Sun },
  {
    name: 'tasks',
    title: 'Tasks',
    iosIcon: 'checkmark.circle',
    androidIcon: 'task_alt',
    WebIcon: CircleCheck,
  },
  { name: 'notes', title: 'Notes', iosIcon: 'doc.text', androidIcon: 'description', WebIcon: FileText },
  {
    name: 'calendar',
    title: 'Calendar',
    iosIcon: 'calendar',
    androidIcon: 'calendar_month',
    WebIcon: Calendar,
  },
] as const;
