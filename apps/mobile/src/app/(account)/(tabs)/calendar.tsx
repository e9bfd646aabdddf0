import { CalendarScreen } from '../../../features/calendar/calendar-screen';
import { LazyTab } from '../../../navigation/lazy-tab';

export default function CalendarRoute() {
  return (
    <LazyTab>
      <CalendarScreen />
    </LazyTab>
  );
}
