import {clamp} from 'es-toolkit/math/clamp';
import {memo, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {getPopoverStyle} from '../entry/popover_style';
import {hasMousePointer} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {LIST_PROPS, SuggestionBar} from './suggestion_bar';

const MENU_MARGIN = 6;
// The menu's border and padding plus an item's padding: aligns the items with the typed tag.
const LABEL_INSET = 13;
const KEY_STEPS = {ArrowUp: -1, ArrowDown: 1};

/** Returns the box of the character at `offset` in the active entry, if that is rendered. */
function readCharacterBox(offset) {
  const textElement = document.querySelector(
    '[data-active-entry]:not([aria-hidden="true"][style*="display: none"] *)',
  );
  const walker =
    textElement && document.createTreeWalker(textElement, NodeFilter.SHOW_TEXT);
  let nodeOffset = offset;
  while (walker?.nextNode()) {
    if (nodeOffset < walker.currentNode.length) {
      const range = new Range();
      range.setStart(walker.currentNode, nodeOffset);
      range.setEnd(walker.currentNode, nodeOffset + 1);
      return range.getBoundingClientRect();
    }
    nodeOffset -= walker.currentNode.length;
  }
  return null;
}

function positionMenu(menu, offset) {
  const box = readCharacterBox(offset);
  const {offsetWidth, offsetHeight, style} = menu;
  style.opacity = box ? 1 : 0;
  if (box) {
    const maxLeft = window.innerWidth - offsetWidth - MENU_MARGIN;
    const fitsBelow =
      box.bottom + offsetHeight + 2 * MENU_MARGIN <= window.innerHeight;
    const top = fitsBelow
      ? box.bottom + MENU_MARGIN
      : box.top - MENU_MARGIN - offsetHeight;
    style.left = `${clamp(box.left - LABEL_INSET, MENU_MARGIN, maxLeft)}px`;
    style.top = `${top}px`;
  }
}

const MenuItem = memo(({tag, isSelected, onAccept}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`#${tag}`}
      aria-current={isSelected}
      radius={8}
      tabIndex={-1}
      onPress={() => onAccept(tag)}
      style={[styles.item, isSelected && styles.selectedItem]}>
      <AppText
        testID="tag-suggestion"
        color={isSelected ? 'chipText' : 'text'}
        numberOfLines={1}>
        #{tag}
      </AppText>
      {isSelected && (
        <AppText variant="caption" color="chipText" style={styles.hint}>
          Tab
        </AppText>
      )}
    </Touchable>
  );
});

function SuggestionMenu({
  tags,
  selectedTag,
  query,
  inputFrame,
  onSelect,
  onAccept,
}) {
  const styles = useStyles();
  const menuRef = useRef(null);

  const updatePosition = useEffectEvent(() =>
    positionMenu(menuRef.current, query.start),
  );

  const moveSelection = useEffectEvent(event => {
    const step = KEY_STEPS[event.key];
    const hasModifier =
      event.shiftKey || event.altKey || event.ctrlKey || event.metaKey;
    if (step && tags.length > 1 && !hasModifier && !event.isComposing) {
      event.preventDefault();
      event.stopPropagation();
      onSelect(tags.at((tags.indexOf(selectedTag) + step) % tags.length));
    }
  });

  useLayoutEffect(() => updatePosition(), [query, inputFrame, tags.length]);

  useLayoutEffect(() => {
    const controller = new AbortController();
    const options = {capture: true, signal: controller.signal};
    window.addEventListener('scroll', updatePosition, options);
    window.addEventListener('resize', updatePosition, options);
    window.addEventListener('keydown', moveSelection, options);
    return () => controller.abort();
  }, []);

  return (
    <View ref={menuRef} style={styles.menu} {...LIST_PROPS}>
      {tags.map(tag => (
        <MenuItem
          key={tag}
          tag={tag}
          isSelected={tag === selectedTag}
          onAccept={onAccept}
        />
      ))}
    </View>
  );
}

/** A menu at the caret with a mouse, or a bar above the keyboard with touch. */
export function SuggestionList(props) {
  const List = hasMousePointer() ? SuggestionMenu : SuggestionBar;
  return <List {...props} />;
}

const useStyles = createStylesHook(theme => ({
  menu: {
    ...getPopoverStyle(theme),
    position: 'fixed',
    zIndex: 1,
    width: 232,
    padding: 4,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  selectedItem: {backgroundColor: theme.chipBackground},
  hint: {flexShrink: 0},
}));
