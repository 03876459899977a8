import {useLayoutEffect} from 'react';
import {useEditorContext} from './editor_context';

/** Makes `activeText` the viewport's source of text measurements; null registers nothing. */
export function useActiveText(activeText) {
  const {viewport} = useEditorContext();
  useLayoutEffect(() => {
    if (activeText) {
      viewport.activeText = activeText;
      return () => {
        if (viewport.activeText === activeText) {
          viewport.activeText = null;
        }
      };
    }
  }, [viewport, activeText]);
  useLayoutEffect(() => {
    if (activeText) {
      viewport.scheduleUpdate();
    }
  });
}
