import type { EventDetail } from '@planner/core/calendar/get-event';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ColorDot } from '../../ui/color-dot';
import { confirmAction } from '../../ui/confirm-action';
import { FormScreen } from '../../ui/form-screen';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { EventNoteRows } from './event-note-rows';
import { useDeleteEventMutation, useGetEventQuery } from './events-api';
import { MissingEventScreen } from './missing-event-screen';
import { openEventForm } from './open-event-form';
import { useFormatEventTime } from './use-format-event-time';
import { useOpenUrl } from './use-open-url';

function describeDeletion({ seriesKey, hasAttendees, calendarName }: EventDetail): string {
  const subject = seriesKey === null ? 'It' : 'Only this occurrence';
  const guestNotice = hasAttendees ? ' Its guests may be notified.' : '';
  return `${subject} will be removed from your “${calendarName}” calendar.${guestNotice}`;
}

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: event } = useGetEventQuery(id);
  const [deleteEvent, deletion] = useDeleteEventMutation();
  const formatEventTime = useFormatEventTime();
  const openUrl = useOpenUrl();

  async function confirmDeletion(message: string): Promise<void> {
    const isConfirmed = await confirmAction({ title: 'Delete this event?', message, confirmLabel: 'Delete' });
    if (isConfirmed && (await deleteEvent(id)).error === undefined) {
      router.back();
    }
  }

  if (event === undefined || deletion.isSuccess) {
    return <FormScreen title="Event" />;
  }
  if (event === null) {
    return <MissingEventScreen />;
  }
  const { meetingUrl } = event;
  return (
    <FormScreen
      title="Event"
      headerRight={
        event.writable && <TextButton label="Edit" onPress={() => openEventForm({ eventId: id })} />
      }
    >
      <View style={styles.content}>
        <View style={[styles.heading, { borderLeftColor: event.color }]}>
          <Text variant="title" role="heading" selectable>
            {event.title}
          </Text>
          <Text color="secondaryText">{formatEventTime(event).join('\n')}</Text>
        </View>
        {meetingUrl !== null && <Button label="Join meeting" onPress={() => openUrl(meetingUrl)} />}
        <EventNoteRows event={event} />
        <Card>
          <Row
            leading={
              <View style={styles.dot}>
                <ColorDot color={event.color} />
              </View>
            }
            title={event.calendarName}
            value={event.writable ? undefined : 'Read-only'}
          />
          {event.location !== null && <Row icon={MapPin} title={event.location} />}
          {event.seriesKey !== null && <Row icon={Repeat} title="Repeating event" />}
          {event.description !== null && (
            <Text selectable style={styles.description}>
              {event.description}
            </Text>
          )}
        </Card>
        {event.isPending && (
          <Banner message="Pending. Your changes are saved here and will sync automatically." />
        )}
        {event.writable && (
          <Button
            label="Delete event"
            variant="destructive"
            onPress={() => void confirmDeletion(describeDeletion(event))}
          />
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large, paddingTop: spacing.small },
  heading: { gap: spacing.tiny, paddingLeft: spacing.medium, borderLeftWidth: 4 },
  dot: { padding: spacing.tiny },
  description: { padding: spacing.large },
});
