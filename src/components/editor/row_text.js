import {observer} from 'mobx-react';
import {useLayoutEffect, useMemo, useRef} from 'react';
import {EntryText} from '../entry/entry_text';
import {useEditorContext} from './editor_context';
import {getLineHeight} from './row_metrics';
import {findLineTop, registerRowLines} from './text_lines';
import {useActiveText} from './use_active_text';

/** The text of `row`. It stores its line boxes in `linesRef`. */
export const RowText = observer(({row, isActive, linesRef, ...textProps}) => {
  const {viewport} = useEditorContext();
  const heightRef = useRef(getLineHeight());
  useLayoutEffect(() => registerRowLines(row, linesRef), [row, linesRef]);
  useActiveText(
    useMemo(
      () =>
        isActive && {
          row,
          getHeight: () => heightRef.current,
          getLineTop: offset => findLineTop(linesRef.current, offset),
        },
      [row, isActive, linesRef],
    ),
  );

  return (
    <EntryText
      text={row.text}
      isActive={isActive}
      onTextLayout={({nativeEvent}) => (linesRef.current = nativeEvent.lines)}
      onLayout={({nativeEvent}) => {
        heightRef.current = nativeEvent.layout.height;
        if (isActive) {
          viewport.updateLayout();
        }
      }}
      {...textProps}
    />
  );
});
