import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

/** Follows the visual viewport, because Safari's keyboard does not resize the page. */
export function KeyboardAvoidingArea({children}) {
  const areaRef = useRef(null);

  useEffect(() => {
    const viewport = window.visualViewport;
    const fitViewport = () => {
      const {height, offsetTop, scale} = viewport;
      const coveredHeight = document.documentElement.clientHeight - height;
      const isKeyboardOpen = scale === 1 && coveredHeight > 1;
      areaRef.current.style.marginBlock = isKeyboardOpen
        ? `${offsetTop}px ${coveredHeight - offsetTop}px`
        : '';
    };
    const controller = new AbortController();
    viewport.addEventListener('resize', fitViewport, controller);
    viewport.addEventListener('scroll', fitViewport, controller);
    return () => controller.abort();
  }, []);

  return (
    <View ref={areaRef} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
