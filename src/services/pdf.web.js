export {loadFontCss} from './font_css';

/** A print job holds any amount of content. */
export const FILE_LIMITS = {};

export const getMarginMode = () =>
  'CSSMarginRule' in window ? 'marginBoxes' : 'padding';

/** Returns the object URL `uri` itself, because the frame has the origin of the app. */
export const embedImage = async uri => uri;

// The frame stays undisplayed until its fonts are ready, so that its text is laid out only once.
// It is then displayed off screen, because some browsers print an undisplayed frame blank.
async function loadFrame(frame, html) {
  frame.title = 'PDF export';
  frame.style.display = 'none';
  frame.srcdoc = html;
  await new Promise(resolve => {
    frame.addEventListener('load', resolve, {once: true});
    document.body.append(frame);
  });
  await Promise.all([...frame.contentDocument.fonts].map(face => face.load()));
  frame.style.cssText =
    'position:fixed;top:0;right:100%;width:800px;height:600px;border:0;visibility:hidden';
}

/** Opens the browser's print dialog for `html`. The frame lives until `task` is cancelled. */
export async function convertHtml(html, {task}) {
  const frame = document.createElement('iframe');
  // Mobile browsers return from `print` at once and read the frame later.
  task.addCleanup(() => frame.remove());
  await loadFrame(frame, html);
  task.throwIfCancelled();

  // The browser names the file after the title of the top-level document.
  const {title} = frame.contentDocument;
  const appTitle = document.title;
  const restoreTitle = () => {
    if (document.title === title) {
      document.title = appTitle;
    }
  };
  document.title = title;
  task.addCleanup(restoreTitle);
  frame.contentWindow.print();
}
