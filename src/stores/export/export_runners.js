import {assignFileNames, createFileName} from '../../export/file_name';
import {generateImageFiles} from '../../export/image_output';
import {generatePdfFiles} from '../../export/pdf_output';
import {publishLink} from './link_publishing';

// Longer text is shared as a file, because Android limits the size of an intent.
const MAX_MESSAGE_LENGTH = 20_000;

async function shareFiles(
  files,
  extension,
  {root, session, task, prefersDownload},
) {
  const {title} = session;
  task.throwIfCancelled();
  session.setState({progress: null});
  const outcome = await root.services.share.shareFiles(
    assignFileNames(files, title, extension),
    {archiveName: createFileName(title, 'zip'), prefersDownload},
  );
  if (outcome === 'downloaded') {
    root.toasts.showToast('Saved to your downloads');
  }
  return outcome !== 'cancelled';
}

function createFileRunner(generateFiles, extension) {
  return async function exportFiles(context) {
    const {root, session, task, theme, renderer} = context;
    const {repository, services} = root;
    const files = [];
    await task.reportProgress('Preparing', 0);
    await generateFiles(session.buildSnapshot({theme}), {
      title: session.title,
      services,
      imageFiles: repository.imageFiles,
      renderer,
      task,
      onFile(file) {
        files.push(file);
        // Sharing moves a temporary file, so this deletes only those that were never shared.
        if (file.uri) {
          task.addCleanup(() => services.share.discardFiles([file]));
        }
      },
    });
    // A print dialog does not tell whether the file was saved, so the sheet stays open.
    return files.length > 0 && shareFiles(files, extension, context);
  };
}

async function exportText(context) {
  const text = context.session.buildText();
  const outcome =
    text.length <= MAX_MESSAGE_LENGTH
      ? await context.root.services.share.shareText(text)
      : 'unavailable';
  return outcome === 'unavailable'
    ? shareFiles(
        [{mimeType: 'text/plain', content: `${text}\n`}],
        'txt',
        context,
      )
    : outcome === 'shared';
}

async function exportLink({root, session, task, theme}) {
  if (!session.linkUrl) {
    const {url} = await publishLink(root, {
      noteId: session.request.noteId,
      snapshot: session.buildSnapshot({theme}),
      task,
    });
    session.setState({linkUrl: url, progress: null});
  }
  return (await root.services.share.shareText(session.linkUrl)) === 'shared';
}

async function copyOutput({root, session}) {
  const {linkUrl} = session;
  await root.services.clipboard.writeText(linkUrl ?? session.buildText());
  root.toasts.showToast(linkUrl ? 'Link copied' : 'Text copied');
  return true;
}

/** Each runner produces one output and resolves to true if the sheet should then close. */
export const EXPORT_RUNNERS = {
  text: exportText,
  image: createFileRunner(generateImageFiles, 'png'),
  pdf: createFileRunner(generatePdfFiles, 'pdf'),
  link: exportLink,
  clipboard: copyOutput,
};
