import Trash from 'lucide-react-native/icons/trash-2';
import {memo, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {hasMousePointer, PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

export const NoteRow = memo(
  ({noteId, title, details, isSelected, onOpen, onDelete}) => {
    const styles = useStyles();
    const swipeableRef = useRef(null);
    // A swipe with a mouse ends in a click on the card.
    const isSwipeRef = useRef(false);
    const [isSwiped, setIsSwiped] = useState(false);
    const [isHovered, setIsHovered] = useState(false);
    const [hasFocus, setHasFocus] = useState(false);
    const deleteNote = () => onDelete(noteId);

    // FlashList reuses this component for other notes.
    useLayoutEffect(() => {
      if (!isSwiped) {
        return;
      }
      const swipeable = swipeableRef.current;
      return () => {
        swipeable.reset();
        setIsSwiped(false);
      };
    }, [noteId, isSwiped]);

    const handlePress = () => {
      if (isSwipeRef.current) {
        isSwipeRef.current = false;
      } else if (isSwiped) {
        swipeableRef.current.close();
      } else {
        onOpen(noteId);
      }
    };

    const mouseProps = hasMousePointer() && {
      onPointerEnter: () => setIsHovered(true),
      onPointerLeave: () => setIsHovered(false),
      onFocus: event => setHasFocus(event.target.matches(':focus-visible')),
      onBlur: event =>
        setHasFocus(event.currentTarget.contains(event.relatedTarget)),
    };

    const renderSwipeAction = () => (
      <View style={styles.swipeAction}>
        {isSwiped && (
          <IconButton
            icon={Trash}
            label="Delete"
            color="onAccent"
            style={styles.swipeButton}
            onPress={deleteNote}
          />
        )}
      </View>
    );

    return (
      <View onPointerDown={() => (isSwipeRef.current = false)} {...mouseProps}>
        <Swipeable
          ref={swipeableRef}
          overshootFriction={8}
          renderRightActions={renderSwipeAction}
          onSwipeableOpenStartDrag={() => {
            isSwipeRef.current = hasMousePointer();
            setIsSwiped(true);
          }}
          onSwipeableClose={() => setIsSwiped(false)}>
          <Touchable
            testID="note-row"
            aria-current={isSelected}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={deleteNote}
            onPress={handlePress}
            style={[styles.card, isSelected && styles.selectedCard]}>
            <AppText variant="strong" numberOfLines={3}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {details}
            </AppText>
          </Touchable>
        </Swipeable>
        {(isHovered || hasFocus) && !isSwiped && (
          <IconButton
            icon={Trash}
            label="Delete"
            color="danger"
            style={styles.hoverButton}
            onPress={deleteNote}
          />
        )}
      </View>
    );
  },
);

const useStyles = createStylesHook(theme => ({
  card: {
    gap: 4,
    marginHorizontal: PAGE_MARGIN,
    marginVertical: 5,
    paddingHorizontal: 14,
    paddingVertical: 15,
    backgroundColor: theme.card,
  },
  selectedCard: {boxShadow: `inset 0 0 0 2px ${theme.accent}`},
  swipeAction: {width: 72, justifyContent: 'center'},
  swipeButton: {width: 52, height: 52, backgroundColor: theme.danger},
  hoverButton: {
    position: 'absolute',
    right: PAGE_MARGIN + 4,
    bottom: 8,
    width: 36,
    height: 36,
  },
}));
