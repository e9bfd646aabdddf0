import { TasksScreen } from '../../../features/tasks/tasks-screen';
import { LazyTab } from '../../../navigation/lazy-tab';

export default function TasksRoute() {
  return (
    <LazyTab>
      <TasksScreen />
    </LazyTab>
  );
}
