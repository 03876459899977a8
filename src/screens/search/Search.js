import {useIsFocused} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import {observer} from 'mobx-react';
import {useEffect, useMemo, useRef, useState} from 'react';
import {StatusView} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';
import {ExportResultsButton} from '../../components/search/export_results_button';
import {RecentTags} from '../../components/search/recent_tags';
import {ResultsView} from '../../components/search/results_view';
import {SearchField} from '../../components/search/search_field';
import {
  hasCommandModifier,
  isSearchShortcut,
  useKeyListener,
} from '../../components/search/use_key_listener';
import {useResultList} from '../../components/search/use_result_list';
import {hasMousePointer} from '../../components/theme/metrics';
import {
  createSearchSource,
  RECENT_TAGS_SOURCE,
} from '../../stores/results/result_sources';

const DEBOUNCE_MS = 200;

// Space is left to the focused button.
const isEditingKey = event =>
  /^(\S|Backspace)$/u.test(event.key) && !hasCommandModifier(event);

export const SearchScreen = observer(({navigation}) => {
  const inputRef = useRef(null);
  // Component state, because route parameters could reach the URL and the browser's history.
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const resultList = useResultList(
    useMemo(() => createSearchSource(query), [query]),
  );
  const {source, summary} = resultList.state;

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const focusInput = () => inputRef.current.focus();

  function clearQuery() {
    setText('');
    setQuery('');
    focusInput();
  }

  useKeyListener(event => {
    if (isSearchShortcut(event)) {
      focusInput();
      inputRef.current.select();
    } else if (event.key === 'Escape' && text === '') {
      navigation.goBack();
    } else if (event.key === 'Escape') {
      clearQuery();
    } else if (isEditingKey(event)) {
      focusInput();
    }
  }, useIsFocused());

  return (
    <Screen
      header={
        <ScreenHeader right={<ExportResultsButton resultList={resultList} />}>
          <SearchField
            ref={inputRef}
            value={text}
            blurOnSubmit={!hasMousePointer()}
            onChangeText={setText}
            onSubmitEditing={() => setQuery(text.trim())}
            onClear={clearQuery}
          />
        </ScreenHeader>
      }>
      <ResultsView resultList={resultList} onExitTop={focusInput}>
        {source === RECENT_TAGS_SOURCE ? (
          <RecentTags tags={summary} />
        ) : (
          <StatusView
            icon={SearchX}
            title="Nothing found"
            message="Try fewer words, or only part of a word."
          />
        )}
      </ResultsView>
    </Screen>
  );
});
