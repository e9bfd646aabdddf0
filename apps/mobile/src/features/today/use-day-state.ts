import type { LocalDate } from '@planner/core/time/local-date';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useToday } from '../time/time-hooks';

interface DayState {
  /** Null follows the current date across midnight. */
  selectedDate: LocalDate | null;
  isAddingTask: boolean;
  /** The id of the link or shortcut that asked for the field to be focused. */
  focusRequest?: string;
}

/** Returns the date that Today shows and the mode of its field. */
export function useDayState() {
  const today = useToday();
  const [state, setState] = useState<DayState>({ selectedDate: null, isAddingTask: false });
  const { selectedDate, isAddingTask, focusRequest } = state;

  // NewItemRedirect sends a new `request` for each use of /new/task or /new/log.
  const { compose, request } = useLocalSearchParams<{ compose?: string; request?: string }>();
  if (request !== undefined && request !== focusRequest) {
    setState({ selectedDate: null, isAddingTask: compose === 'task', focusRequest: request });
  }
  useEffect(() => {
    if (request !== undefined) {
      router.setParams({ compose: undefined, request: undefined });
    }
  }, [request]);

  if (selectedDate === today) {
    setState((current) => ({ ...current, selectedDate: null }));
  }
  const date = selectedDate ?? today;
  return {
    date,
    isToday: date === today,
    isAddingTask,
    focusRequest,
    selectDate: (nextDate: LocalDate | null) => setState({ selectedDate: nextDate, isAddingTask }),
    setIsAddingTask: (isAdding: boolean) => setState({ selectedDate, isAddingTask: isAdding }),
  };
}
