import {Linking, Platform, Text} from 'react-native';
import {useStore} from '../store_context';
import {createStylesHook} from '../theme/theme';
import {splitByRanges} from './text_segments';

const LINK_ATTRIBUTES = {target: '_blank', rel: 'noopener noreferrer'};

function TagSpan({tag, onPressTag, onLongPress, ...props}) {
  // react-native-web renders the `button` role as an inline block, which cannot wrap.
  const pressProps = onPressTag && {
    role: 'link',
    onPress: () => onPressTag(tag),
    onKeyDown: event => event.key === 'Enter' && onPressTag(tag),
    onLongPress,
  };
  return <Text testID="tag-chip" {...pressProps} {...props} />;
}

function LinkSpan({url, isEnabled, onLongPress, ...props}) {
  const store = useStore();
  const openUrl = () =>
    Linking.openURL(url).catch(() =>
      store.toasts.showToast('The link could not be opened'),
    );
  const pressProps =
    Platform.OS === 'web'
      ? {href: url, hrefAttrs: LINK_ATTRIBUTES}
      : {role: 'link', onPress: openUrl, onLongPress};
  return <Text {...(isEnabled && pressProps)} {...props} />;
}

/**
 * Returns the children of an entry's `Text`. Spans change only colours, so the text wraps as it
 * does in the text input. A tag range with `hasSpanBackground` paints its own background.
 */
export function renderSpans(
  {text, highlightRanges = [], isActive, onPressTag, onLongPress},
  ranges,
  styles,
) {
  if (ranges.length === 0 && highlightRanges.length === 0) {
    return text;
  }
  const renderHighlights = part =>
    splitByRanges(part.start, part.end, highlightRanges).map(
      ({start, end, range}) =>
        range ? (
          <Text
            key={`highlight-${start}`}
            testID="search-highlight"
            style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        ) : (
          text.slice(start, end)
        ),
    );
  return splitByRanges(0, text.length, ranges).flatMap((part, index) => {
    const {tag, url, hasSpanBackground} = part.range ?? {};
    if (tag) {
      return (
        <TagSpan
          key={index}
          tag={tag}
          onPressTag={isActive ? undefined : onPressTag}
          onLongPress={onLongPress}
          style={[
            !isActive && styles.tag,
            hasSpanBackground && styles.tagBackground,
          ]}>
          {renderHighlights(part)}
        </TagSpan>
      );
    }
    if (url) {
      return (
        <LinkSpan
          key={index}
          url={url}
          isEnabled={Boolean(onPressTag)}
          onLongPress={onLongPress}
          style={styles.link}>
          {renderHighlights(part)}
        </LinkSpan>
      );
    }
    return renderHighlights(part);
  });
}

export const useTextStyles = createStylesHook(theme => ({
  text: {
    ...theme.typography.entry,
    minHeight: theme.typography.entry.lineHeight,
    color: theme.text,
  },
  // Android treats the colour 0x00000000 (`transparent`) as unset.
  activeText: {color: '#FFFFFF00'},
  tag: {color: theme.chipText},
  tagBackground: {backgroundColor: theme.chipBackground},
  link: {color: theme.accent, textDecorationLine: 'underline'},
  highlight: {
    borderRadius: 4,
    backgroundColor: theme.highlight,
    color: theme.text,
  },
}));
