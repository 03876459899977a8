import {memo, useLayoutEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme/theme';
import {formatChipPath, getChipRect} from './chip_shape';

const textElements = new Set();

/** Returns the boxes of `chipElement`, with those that touch on one line joined. */
function readChipBoxes(chipElement) {
  const boxes = [];
  for (const {left, right, top, height} of chipElement.getClientRects()) {
    const box = boxes.at(-1);
    if (box?.top === top && left < box.right + 1 && right > box.left - 1) {
      box.left = Math.min(box.left, left);
      box.right = Math.max(box.right, right);
    } else if (right > left) {
      boxes.push({left, right, top, height});
    }
  }
  return boxes;
}

function measurePathData({target, borderBoxSize: [{inlineSize}]}) {
  const origin = target.getBoundingClientRect();
  const scale = origin.width / inlineSize;
  const lineHeight = parseFloat(getComputedStyle(target).lineHeight);
  return [...target.querySelectorAll('[data-testid="tag-chip"]')]
    .flatMap(readChipBoxes)
    .map(({left, right, top, height}) =>
      getChipRect({
        x: (left - origin.left) / scale,
        width: (right - left) / scale,
        centerY: (top + height / 2 - origin.top) / scale,
        lineHeight,
      }),
    )
    .map(formatChipPath)
    .join('');
}

// Its callback runs between layout and paint, so measuring forces no layout and lags no frame.
const resizeObserver = new ResizeObserver(observations => {
  observations.map(measurePathData).forEach((pathData, index) => {
    const path = observations[index].target.querySelector('path');
    if (path.getAttribute('d') !== pathData) {
      path.setAttribute('d', pathData);
    }
  });
});

function scheduleMeasurement(textElement) {
  resizeObserver.unobserve(textElement);
  resizeObserver.observe(textElement);
}

document.fonts.addEventListener('loadingdone', () =>
  textElements.forEach(scheduleMeasurement),
);

/**
 * Draws the chips of its parent `Text`. It must be the first child: Chromium allows a line break
 * at a positioned element anywhere else.
 */
export const ChipBackgrounds = memo(() => {
  const theme = useTheme();
  const svgRef = useRef(null);

  useLayoutEffect(() => {
    const textElement = svgRef.current.parentElement;
    const mutationObserver = new MutationObserver(() =>
      scheduleMeasurement(textElement),
    );
    mutationObserver.observe(textElement, {
      characterData: true,
      childList: true,
      subtree: true,
    });
    textElements.add(textElement);
    scheduleMeasurement(textElement);
    return () => {
      mutationObserver.disconnect();
      resizeObserver.unobserve(textElement);
      textElements.delete(textElement);
    };
  }, [theme]);

  return (
    <Svg
      forwardedRef={svgRef}
      testID="chip-background"
      aria-hidden
      width="100%"
      height="100%"
      style={styles.layer}>
      <Path fill={theme.chipBackground} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    zIndex: -1,
    overflow: 'visible',
    pointerEvents: 'none',
  },
});
