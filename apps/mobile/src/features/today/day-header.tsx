import { getRelativeDayName } from '@planner/core/time/format-date-time';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { TabHeader } from '../../navigation/tab-header';
import { IconButton } from '../../ui/icon-button';
import { DateTimePicker } from '../time/date-time-picker';
import { useFormatters, useToday } from '../time/time-hooks';

interface DayHeaderProps {
  date: LocalDate;
  onChangeDate: (date: LocalDate) => void;
}

export function DayHeader({ date, onChangeDate }: DayHeaderProps) {
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <TabHeader
      title={getRelativeDayName(date, today) ?? formatDate(date, 'monthAndDay')}
      subtitle={formatDate(date, isCurrentYear ? 'longWithWeekday' : 'full')}
    >
      <IconButton icon={ChevronLeft} label="Previous day" onPress={() => onChangeDate(addDays(date, -1))} />
      <IconButton icon={CalendarDays} label="Go to date" onPress={() => setIsPickerOpen(true)} />
      <IconButton icon={ChevronRight} label="Next day" onPress={() => onChangeDate(addDays(date, 1))} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={date}
          onSelect={onChangeDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </TabHeader>
  );
}
