import {useLayoutState} from '@shopify/flash-list';
import {reaction} from 'mobx';
import {useLayoutEffect, useMemo, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {EntryText} from '../entry/entry_text';
import {findStyledRanges, splitByRanges} from '../entry/text_segments';
import {measureLineTop} from './text_geometry';
import {useActiveText} from './use_active_text';

const splitText = (text, isActive) =>
  splitByRanges(0, text.length, findStyledRanges(text, isActive));

const describeParts = parts => parts.map(part => Boolean(part.range)).join();

/** Writes `parts` of `text` to the text nodes of `element`, which has one node per part. */
function writeTextNodes(element, text, parts) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  for (const {start, end} of parts) {
    const node = walker.nextNode();
    const data = text.slice(start, end);
    if (node.data !== data) {
      node.data = data;
    }
  }
}

/**
 * The text of `row`. A keystroke that adds or removes no chip is written straight to the text
 * nodes, because a React render would cost about as much as the rest of the keystroke.
 */
export function RowText({row, isActive, onPressTag}) {
  const elementRef = useRef(null);
  const {current: state} = useRef({isPatched: false, height: 0, row: null});
  const [renderCount, forceRender] = useReducer(count => count + 1, 0);
  const [, setLayoutState] = useLayoutState(null);
  const {text} = row.entry;

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (state.isPatched) {
      // React skips a text node whose string equals the one that it rendered last.
      writeTextNodes(element, text, splitText(text, isActive));
      state.isPatched = false;
    }
  });

  useLayoutEffect(() => {
    const element = elementRef.current;
    const boundary = element.parentElement;
    if (!isActive) {
      if (state.row) {
        boundary.style.cssText = '';
        state.row = null;
      }
      return reaction(
        () => row.text,
        () => forceRender(),
      );
    }
    const measureHeight = () => {
      const height = element.offsetHeight;
      if (state.row !== row || state.height !== height) {
        boundary.style.cssText = `contain: size layout; height: ${height}px`;
        if (state.row === row) {
          setLayoutState(null);
        }
        Object.assign(state, {row, height});
      }
      return height;
    };
    state.measureHeight = measureHeight;
    const renderedParts = describeParts(splitText(row.entry.text, true));
    measureHeight();
    return reaction(
      () => row.text,
      newText => {
        const parts = splitText(newText, true);
        if (describeParts(parts) === renderedParts) {
          writeTextNodes(element, newText, parts);
          state.isPatched = true;
          measureHeight();
        } else {
          forceRender();
        }
      },
    );
  }, [row, isActive, renderCount, state, setLayoutState]);

  useActiveText(
    useMemo(
      () =>
        isActive && {
          row,
          getHeight: () => state.measureHeight(),
          getLineTop: offset => measureLineTop(elementRef.current, offset),
        },
      [row, isActive, state],
    ),
  );

  // While active, the inner `div` confines layout to this text. A flex item cannot do that.
  return (
    <div>
      <div>
        <EntryText
          style={styles.text}
          ref={elementRef}
          text={text}
          isActive={isActive}
          onPressTag={onPressTag}
        />
      </div>
    </div>
  );
}

const styles = StyleSheet.create({text: {display: 'block'}});
