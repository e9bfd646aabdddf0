import { router } from 'expo-router';
import { EmptyState } from '../../ui/empty-state';
import { FormScreen } from '../../ui/form-screen';

export function MissingEventScreen() {
  return (
    <FormScreen title="Event">
      <EmptyState
        title="This event isn’t here"
        message="It was deleted or moved, or its calendar was removed."
        action={{ label: 'Open Calendar', onPress: () => router.dismissTo('/calendar') }}
      />
    </FormScreen>
  );
}
