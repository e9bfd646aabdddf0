import Sun from 'lucide-react-native/icons/sun';

export const TABS = [
  { name: 'index', title: 'Today', iosIcon: 'sun.max', androidIcon: 'light_mode', WebIcon: Sun },
] as const;
