import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {readRecentTags} from '../../database/tag_suggestions';
import {useStore} from '../store_context';
import {SuggestionList} from './suggestion_list';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Offers existing tags for `query`, a result of `findTagQuery` in the entry `entryId`, whose own
 * tags are left out because autosave stores them while they are incomplete. `ref.acceptFirst()`
 * accepts the first suggestion, or the one chosen with arrow keys, and returns false if there is
 * none. A menu at the caret is positioned again when `inputFrame` changes.
 */
export function TagSuggestions({query, entryId, inputFrame, onAccept, ref}) {
  const {repository} = useStore();
  const {prefix} = query;
  const [result, setResult] = useState({prefix: null, tags: []});
  const [choice, setChoice] = useState(null);
  const deferredPrefixRef = useRef(null);
  const isLoaded = result.prefix === prefix;
  const tags = result.tags.filter(tag => tag.startsWith(prefix));
  const selectedTag = choice?.prefix === prefix ? choice.tag : tags[0];

  useEffect(() => {
    let isCurrent = true;
    repository
      .flush()
      .then(() =>
        readRecentTags(repository.database, {
          prefix,
          limit: MAX_SUGGESTION_COUNT,
          excludedEntryId: entryId,
        }),
      )
      .catch(() => [])
      .then(loadedTags => isCurrent && setResult({prefix, tags: loadedTags}));
    return () => {
      isCurrent = false;
      deferredPrefixRef.current = null;
    };
  }, [repository, prefix, entryId]);

  // A stable function, so that a keystroke does not render the unchanged suggestions.
  const onAcceptRef = useRef(null);
  useLayoutEffect(() => {
    onAcceptRef.current = onAccept;
  });
  const acceptTag = useCallback(tag => onAcceptRef.current(tag), []);

  const acceptFirst = () => {
    // A Tab that precedes the read takes effect after it, unless `prefix` changes first.
    const isDeferred = !isLoaded && tags.length === 0;
    deferredPrefixRef.current = isDeferred ? prefix : null;
    if (tags.length > 0) {
      onAccept(selectedTag);
    }
    return isDeferred || tags.length > 0;
  };

  useImperativeHandle(ref, () => ({acceptFirst}));

  useEffect(() => {
    if (isLoaded && deferredPrefixRef.current === prefix) {
      acceptFirst();
    }
  });

  return (
    tags.length > 0 && (
      <SuggestionList
        tags={tags}
        selectedTag={selectedTag}
        query={query}
        inputFrame={inputFrame}
        onSelect={tag => setChoice({prefix, tag})}
        onAccept={acceptTag}
      />
    )
  );
}
