import { NotesScreen } from '../../../features/notes/notes-screen';
import { LazyTab } from '../../../navigation/lazy-tab';

export default function NotesRoute() {
  return (
    <LazyTab>
      <NotesScreen />
    </LazyTab>
  );
}
