import { canChangeCalendar } from '@planner/core/calendar/edit-events';
import type { EventForm, EventFormQuery } from '@planner/core/calendar/form/event-form';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { TextButton } from '../../ui/text-button';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { EventCalendarField } from './event-calendar-field';
import { EventTimeFields } from './event-time-fields';
import { useLoadEventFormQuery } from './events-api';
import { MissingEventScreen } from './missing-event-screen';
import { useEventForm } from './use-event-form';

function EventEditor({ form }: { form: EventForm }) {
  const { event, rejectedChange } = form;
  const { draft, errors, isRestored, editDraft, discardDraft, saveDraft } = useEventForm(form);
  const discardAction = { label: 'Discard', onPress: () => void discardDraft() };
  return (
    <FormScreen
      title={event === null ? 'New event' : 'Edit event'}
      headerRight={<TextButton label="Save" onPress={() => void saveDraft()} />}
    >
      <View style={styles.content}>
        {rejectedChange !== null && (
          <Banner tone="error" message={rejectedChange.reason} action={discardAction} />
        )}
        {rejectedChange === null && isRestored && (
          <Banner message="Your unsaved draft is back." action={discardAction} />
        )}
        {Boolean(event?.seriesKey) && (
          <Banner message="This event repeats. Changes apply only to this occurrence." />
        )}
        <Card>
          <TextField
            label="Title"
            value={draft.title}
            autoFocus={draft.title === ''}
            errorMessage={errors.title}
            onChangeText={(title) => editDraft({ title })}
          />
          <EventCalendarField
            calendarId={draft.calendarId}
            isLocked={event !== null && !canChangeCalendar(event)}
            onChange={(calendarId) => editDraft({ calendarId })}
          />
        </Card>
        <EventTimeFields time={draft} errorMessage={errors.end} onChange={editDraft} />
        <Card>
          <TextField
            label="Location"
            value={draft.location ?? ''}
            errorMessage={errors.location}
            onChangeText={(location) => editDraft({ location })}
          />
          <TextField
            label="Description"
            value={draft.description ?? ''}
            multiline
            style={styles.description}
            errorMessage={errors.description}
            onChangeText={(description) => editDraft({ description })}
          />
        </Card>
      </View>
    </FormScreen>
  );
}

export function EventFormScreen() {
  const { eventId, rejectedChangeId, date, time } = useLocalSearchParams<EventFormQuery>();
  const { currentData: form } = useLoadEventFormQuery({ eventId, rejectedChangeId, date, time });
  if (form === undefined) {
    return <FormScreen title="" />;
  }
  return form === null ? <MissingEventScreen /> : <EventEditor form={form} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingTop: spacing.small },
  description: { minHeight: 120 },
});
