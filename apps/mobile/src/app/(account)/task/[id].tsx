export { TaskDetailScreen as default } from '../../../features/tasks/detail/task-detail-screen';
