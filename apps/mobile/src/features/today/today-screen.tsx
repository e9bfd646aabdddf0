import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { Screen } from '../../ui/screen';
import { scrollProps } from '../../ui/scroll-props';
import { useRefreshControl } from '../sync/use-refresh-control';
import { QuickAddBar } from '../tasks/quick-add-bar';
import type { DayItem } from './build-day-items';
import { DayHeader } from './day-header';
import { DayListItem } from './day-list-item';
import { LogComposer } from './log-composer';
import { useDayItems } from './use-day-items';
import { useDayState } from './use-day-state';
import { useScrollToNewEntry } from './use-scroll-to-new-entry';

export function TodayScreen() {
  const { date, isToday, isAddingTask, focusRequest, selectDate, setIsAddingTask } = useDayState();
  const items = useDayItems(date);
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const scrollToNewEntry = useScrollToNewEntry(listRef, items);

  // A log entry is always stamped with the current time, so other days accept only tasks.
  const footer =
    isToday && !isAddingTask ? (
      <LogComposer
        key={focusRequest}
        autoFocus={focusRequest !== undefined}
        onAddTask={() => setIsAddingTask(true)}
        onEntryAdded={scrollToNewEntry}
      />
    ) : (
      <QuickAddBar
        key={focusRequest}
        draftName="todayTask"
        defaultDueDate={date}
        onClose={isToday ? () => setIsAddingTask(false) : undefined}
      />
    );

  return (
    <Screen footer={footer}>
      <DayHeader date={date} onChangeDate={selectDate} />
      {!isToday && (
        <ChipGroup isScrollable>
          <Chip label="Back to today" variant="tinted" onPress={() => selectDate(null)} />
        </ChipGroup>
      )}
      <FlashList
        {...scrollProps}
        key={date}
        ref={listRef}
        data={items}
        refreshControl={refreshControl}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <DayListItem item={item} date={date} />}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
