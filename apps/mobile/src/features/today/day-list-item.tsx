import type { LocalDate } from '@planner/core/time/local-date';
import { Card } from '../../ui/card';
import { CardItem } from '../../ui/card-item';
import { Row } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { EmptySchedule } from '../calendar-accounts/empty-schedule';
import { TaskRow } from '../tasks/task-row';
import type { DayItem } from './build-day-items';
import { DayNotes } from './day-notes';
import { EventRow } from './event-row';
import { LogEntryRow } from './log-entry-row';
import { OverdueHeader } from './overdue-header';

export function DayListItem({ item, date }: { item: DayItem; date: LocalDate }) {
  switch (item.type) {
    case 'header':
      return <SectionHeader title={item.text} />;
    case 'overdueHeader':
      return <OverdueHeader hasEarlierTasks={item.hasEarlierTasks} />;
    case 'emptySchedule':
      return <EmptySchedule />;
    case 'emptyText':
      return (
        <Card>
          <Row title={item.text} color="secondaryText" />
        </Card>
      );
    case 'event':
      return (
        <CardItem position={item.position}>
          <EventRow item={item.scheduleItem} date={date} />
        </CardItem>
      );
    case 'task':
      return (
        <CardItem position={item.position}>
          <TaskRow task={item.task} isOverdue={item.isOverdue} sectionDate={date} />
        </CardItem>
      );
    case 'logEntry':
      return (
        <CardItem position={item.position}>
          <LogEntryRow entry={item.entry} date={date} />
        </CardItem>
      );
    case 'notes':
      return <DayNotes key={date} notes={item.notes} />;
  }
}
