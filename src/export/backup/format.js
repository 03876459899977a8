import {formatNoteTitle} from '../../../common/text';

export const FORMAT_NAME = 'minuted-backup';
/** Every later release must still read the versions up to this one. */
export const FORMAT_VERSION = 1;

export const JSON_PATH = 'minuted.json';

export const getImagePath = imageId => `images/${imageId}.jpg`;

export const getNoteTitle = entries =>
  formatNoteTitle(entries.find(({text}) => text.trim())?.text);
