import type { EventFormQuery } from '@planner/core/calendar/form/event-form';
import { router } from 'expo-router';

export function openEventForm(params: EventFormQuery): void {
  router.push({ pathname: '/event/edit', params });
}
