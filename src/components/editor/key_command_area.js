import {requireNativeView} from 'expo';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {createKeyHandler} from './key_commands';

const KeyCommandsView = requireNativeView('KeyCommands');

// The view compares `position` with the input's own selection, so typing changes no binding.
// `metaKey` is Cmd on iOS and Ctrl on Android.
const bindKeys = (keys, options) =>
  keys.map(key => ({
    key,
    shiftKey: false,
    metaKey: false,
    position: 'any',
    ...options,
  }));

const addShiftVariants = bindings =>
  bindings.flatMap(binding => [binding, {...binding, shiftKey: true}]);

const COMMON_BINDINGS = [
  ...bindKeys(['a'], {metaKey: true}),
  ...addShiftVariants(bindKeys(['z'], {metaKey: true})),
];
const CARET_BINDINGS = [
  ...COMMON_BINDINGS,
  ...bindKeys(['ArrowLeft', 'ArrowRight', 'Delete'], {position: 'edge'}),
  ...addShiftVariants(bindKeys(['ArrowUp'], {position: 'firstLine'})),
  ...addShiftVariants(bindKeys(['ArrowDown'], {position: 'lastLine'})),
];
const SELECTION_BINDINGS = [
  ...COMMON_BINDINGS,
  ...bindKeys(['c', 'x'], {metaKey: true}),
  ...bindKeys(['Backspace', 'Delete', 'Escape']),
  ...addShiftVariants(
    bindKeys(['ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight']),
  ),
];

/**
 * Takes the hardware keys that reach beyond one entry from the text input in `children`. Positions
 * are ignored until `handledKeyCount` includes every reported key and the input holds `marker`.
 */
export const KeyCommandArea = observer(
  ({handledKeyCount, marker, children}) => {
    const context = useEditorContext();
    const {editor, inputRef} = context;
    const {textFont} = useTheme();
    const handleKey = useMemo(
      () => createKeyHandler(context, textFont),
      [context, textFont],
    );
    return (
      <KeyCommandsView
        testID="key-command-area"
        bindings={
          editor.selection.isActive ? SELECTION_BINDINGS : CARET_BINDINGS
        }
        handledKeyCount={handledKeyCount}
        textPrefix={marker}
        onKeyCommand={({nativeEvent}) =>
          inputRef.current.applyKeyCommand(nativeEvent, handleKey)
        }
        style={StyleSheet.absoluteFill}>
        {children}
      </KeyCommandsView>
    );
  },
);
