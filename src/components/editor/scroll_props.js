import {Platform} from 'react-native';
import {useEditorContext} from './editor_context';

/** Returns the props that connect the page's `ScrollView` to FlashList's `ref` and the viewport. */
export function useScrollProps(ref) {
  const {viewport, drag} = useEditorContext();
  return {
    ref,
    scrollEnabled: !drag.isActive,
    scrollEventThrottle: 1,
    // Android would scroll the hidden lines of the text input into view.
    scrollsChildToFocus: false,
    keyboardDismissMode: Platform.OS === 'ios' ? 'interactive' : 'none',
    onScroll: event => viewport.reportScroll(event.nativeEvent.contentOffset.y),
    onScrollBeginDrag: () => viewport.stopFollowingCaret(),
    onContentSizeChange: () => viewport.handleContentResize(),
  };
}
