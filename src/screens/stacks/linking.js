import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import {createId, isId} from '../../utils/ids';
import {ROUTES} from './routes';

const config = {
  initialRouteName: 'Notes',
  screens: Object.fromEntries(
    Object.entries(ROUTES).map(([name, {path}]) => [name, path]),
  ),
};

const buildState = (...routes) => ({
  index: routes.length,
  routes: [{name: 'Notes'}, ...routes],
});

const buildEditorState = noteId =>
  buildState({
    name: 'Editor',
    params: noteId ? {noteId} : {noteId: createId(), isNew: true},
  });

/** Creates the mapping between URLs and screens, including the quick capture paths. */
export function createLinking({noteList, services, settings}) {
  return {
    ...services.urlSource,
    config,
    // Without an action, a link replaces the stack instead of changing an open screen's params.
    getActionFromState: () => undefined,
    getStateFromPath(path, options) {
      const command = path.replace(/^\/|\/?(\?.*)?$/g, '');
      if (
        command === 'new' ||
        (command === '' && !settings.hasLaunched && noteList.notes.length === 0)
      ) {
        return buildEditorState();
      }
      if (command === 'continue') {
        return buildEditorState(noteList.notes[0]?.id);
      }
      const state = getStateFromPath(path, options);
      const route = state?.routes.at(-1);
      const isValid =
        route && (route.name !== 'Editor' || isId(route.params.noteId));
      return isValid ? state : buildState();
    },
    // Route parameters outside the path, such as a search query, stay out of the URL.
    getPathFromState: (state, options) =>
      getPathFromState(state, options).split('?')[0],
  };
}
