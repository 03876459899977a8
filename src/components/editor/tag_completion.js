import {isEqual} from 'es-toolkit/predicate/isEqual';
import {observer} from 'mobx-react';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {completeTag, findTagQuery} from '../../../common/tags';
import {diffText} from '../../stores/editor/text_diff';
import {TagSuggestions} from '../tags/tag_suggestions';
import {useEditorContext} from './editor_context';

/** Offers tags while one is being typed. Other keystrokes do not render it. */
export const TagCompletion = observer(() => {
  const {editor, viewport, suggestionsRef} = useEditorContext();
  const listRef = useRef(null);
  const [query, setQuery] = useState(null);
  const queryRef = useRef(null);

  const [updateQuery] = useState(() => newQuery => {
    if (!isEqual(newQuery, queryRef.current)) {
      queryRef.current = newQuery;
      setQuery(newQuery);
    }
  });

  useEffect(
    () =>
      editor.subscribe(type => {
        const {start, end} = editor.caret;
        updateQuery(
          type === 'edit' && start === end
            ? findTagQuery(editor.activeRow.entry.text, end)
            : null,
        );
      }),
    [editor, updateQuery],
  );

  useImperativeHandle(
    suggestionsRef,
    () => ({
      acceptFirst: () => listRef.current?.acceptFirst() ?? false,
      dismiss: () => updateQuery(null),
    }),
    [updateQuery],
  );

  const acceptTag = tag => {
    const oldText = editor.activeRow.entry.text;
    const {text, caret} = completeTag(oldText, query, tag);
    editor.replaceText(diffText(oldText, text, caret), {
      selection: {start: caret, end: caret},
      isPaste: true,
    });
    updateQuery(null);
  };

  return (
    query && (
      <TagSuggestions
        ref={listRef}
        query={query}
        entryId={editor.caret.entryId}
        inputFrame={viewport.inputFrame}
        onAccept={acceptTag}
      />
    )
  );
});
