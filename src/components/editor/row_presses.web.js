import {View} from 'react-native';

export const RowContainer = View;

/** In a browser, `PointerArea` handles the presses of all rows. */
export function useRowPresses(row, {isSelected, isHighlighted}) {
  return {
    containerProps: {
      dataSet: {selected: isSelected, highlighted: isHighlighted},
    },
  };
}
