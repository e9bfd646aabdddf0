import { Linking } from 'react-native';
import { useToast } from '../../ui/toast-provider';

/** Returns a function that opens a URL in the app that handles it, or in the browser. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) => void Linking.openURL(url).catch(() => showToast({ message: 'This link didn’t open.' }));
}
