import {useNavigation} from '@react-navigation/native';
import {createContext, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {readTimeDetails} from '../../database/time_details';
import {useStore} from '../store_context';
import {subscribeToDismissal} from './time_details_events';
import {TimeDetailsPopover} from './time_details_popover';

export const TimeDetailsContext = createContext(null);

const measureFrame = view =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({x, y, width, height}),
    ),
  );

/**
 * Fills its parent and draws the popover of the `EntryTime`s among `children`, unless `isDisabled`.
 * The popover is no modal and takes no events, so the keyboard and the focus stay as they are.
 */
export function TimeDetailsArea({isDisabled, children}) {
  const {repository} = useStore();
  const navigation = useNavigation();
  const areaRef = useRef(null);
  const [popover, setPopover] = useState(null);

  const controls = useMemo(() => {
    let latestRequestId = 0;
    let touchClosedEntryId;
    const hideDetails = () => {
      latestRequestId++;
      setPopover(null);
    };
    return {
      hideDetails,
      /** If the touch turns out to be a tap on the time of `entryId`, its details stay closed. */
      hideOnTouch(entryId) {
        touchClosedEntryId = entryId;
        hideDetails();
      },
      async showDetails({id, createdAt, tzOffsetMin}, anchor) {
        if (!anchor || id === touchClosedEntryId) {
          touchClosedEntryId = undefined;
          return;
        }
        const requestId = ++latestRequestId;
        const [areaFrame, anchorFrame, details] = await Promise.all([
          measureFrame(areaRef.current),
          measureFrame(anchor),
          // After a failed read, the popover shows the time alone.
          repository
            .flush()
            .then(() => readTimeDetails(repository.database, id))
            .catch(() => undefined),
        ]);
        if (requestId === latestRequestId) {
          const timestamp = {createdAt, tzOffsetMin};
          setPopover({entryId: id, timestamp, details, areaFrame, anchorFrame});
        }
      },
    };
  }, [repository]);

  const isOpen = popover !== null;
  useEffect(() => {
    if (isOpen) {
      const subscriptions = [
        subscribeToDismissal(controls.hideDetails),
        repository.subscribe(controls.hideDetails),
        navigation.addListener('blur', controls.hideDetails),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    }
  }, [isOpen, controls, navigation, repository]);

  return (
    <View
      ref={areaRef}
      style={styles.area}
      onTouchStart={() => controls.hideOnTouch(popover?.entryId)}>
      <TimeDetailsContext value={isDisabled ? null : controls}>
        {children}
      </TimeDetailsContext>
      <View aria-live="polite" style={styles.overlay}>
        {popover && <TimeDetailsPopover {...popover} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  overlay: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});
