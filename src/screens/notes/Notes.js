import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {StatusView} from '../../components/feedback/status_view';
import {NotesPane} from '../../components/notes/notes_pane';
import {Screen} from '../../components/screen';
import {useIsTwoPane} from '../../components/theme/metrics';

export function NotesScreen() {
  if (!useIsTwoPane()) {
    return <NotesPane />;
  }
  return (
    <Screen>
      <StatusView
        icon={NotebookPen}
        title="No note open"
        message="Choose a note from the list, or start a new one."
      />
    </Screen>
  );
}
