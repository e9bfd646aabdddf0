import { ExpoRoot } from 'expo-router';
import type { Services } from './platform/services';
import { ServicesContext } from './platform/use-services';

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesContext>
  );
}
