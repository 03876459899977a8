/** The Minuted mark: three dots beside two lines and a caret, as round-capped strokes. */
export const MARK = {
  size: 64,
  radius: 14,
  background: '#F07A10',
  foreground: '#FFFFFF',
  strokes: [
    {path: 'M17 20h.01M17 32h.01M17 44h.01', width: 7.2},
    {path: 'M28.5 20h20M28.5 32h13', width: 5.2},
    {path: 'M28 40v8', width: 3.4},
  ],
};
