import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the host from which Metro served this bundle. */
export function getDevApiUrl(): string {
  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}
