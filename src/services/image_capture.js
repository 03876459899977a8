import {PixelRatio} from 'react-native';
import {captureRef} from 'react-native-view-shot';

// A chip is drawn after two text layout events and a mount, each of which can take two frames.
const LAYOUT_FRAME_COUNT = 6;

/** Bounds the bitmap, which takes four bytes per pixel. */
export const MAX_HEIGHT_PX = 8192;

/** Returns the factor by which to scale a view so that its capture has `scale` pixels per point. */
export const getViewScale = scale => scale / PixelRatio.get();

/** Resolves once the committed tree is mounted on the UI thread, with its chips drawn. */
export async function waitForLayout() {
  for (let index = 0; index < LAYOUT_FRAME_COUNT; index++) {
    await new Promise(resolve => requestAnimationFrame(resolve));
  }
}

/** Captures `view` as a temporary PNG file for `shareFiles`. */
export async function captureView(view) {
  // The default strategy on iOS reports success for a blank image if the view is large.
  const location = await captureRef(view, {
    format: 'png',
    useRenderInContext: true,
  });
  // iOS returns a path, Android a URI.
  const uri = location.startsWith('/')
    ? `file://${encodeURI(location)}`
    : location;
  return {uri, mimeType: 'image/png'};
}
