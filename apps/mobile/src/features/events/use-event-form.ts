import { validateEventDraft, type EventDraftErrors } from '@planner/core/calendar/event-draft';
import type { EventForm } from '@planner/core/calendar/form/event-form';
import type { EventEdits } from '@planner/core/calendar/form/stored-edits';
import { router } from 'expo-router';
import { useState } from 'react';
import { useToast } from '../../ui/toast-provider';
import {
  useDiscardEventFormMutation,
  useSaveEventFormMutation,
  useStoreEventEditsMutation,
} from './events-api';

/** Holds the form's values and stores every change on the device, so leaving the screen loses nothing. */
export function useEventForm(form: EventForm) {
  const showToast = useToast();
  const [edits, setEdits] = useState(form.edits);
  const [isRestored, setIsRestored] = useState(Object.keys(form.edits).length > 0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [storeEventEdits] = useStoreEventEditsMutation();
  const [discardEventForm] = useDiscardEventFormMutation();
  const [saveEventForm, { isLoading, isSuccess }] = useSaveEventFormMutation();
  const draft = { ...form.initialDraft, ...edits };
  const allErrors = validateEventDraft(draft);
  const errors: EventDraftErrors = isSubmitted ? allErrors : { end: allErrors.end };

  function editDraft(changes: EventEdits): void {
    const nextEdits = { ...edits, ...changes };
    setEdits(nextEdits);
    void storeEventEdits({ id: form.id, edits: nextEdits });
  }

  async function discardDraft(): Promise<void> {
    await discardEventForm(form);
    setEdits({});
    setIsRestored(false);
    if (form.rejectedChange !== null) {
      router.back();
    }
  }

  async function saveDraft(): Promise<void> {
    setIsSubmitted(true);
    if (isLoading || isSuccess || Object.keys(allErrors).length > 0) {
      return;
    }
    if (draft.calendarId === '') {
      showToast({ message: 'Choose a calendar for this event.' });
      return;
    }
    const { data: event } = await saveEventForm({ ...form, edits });
    if (event === undefined) {
      return;
    }
    router.back();
    // A move to another calendar changes the id that the detail screen beneath the form shows.
    if (form.id === form.event?.id && event.id !== form.id) {
      router.replace({ pathname: '/event/[id]', params: { id: event.id } });
    }
  }

  return { draft, errors, isRestored, editDraft, discardDraft, saveDraft };
}
