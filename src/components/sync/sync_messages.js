import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {formatCount} from '../../../common/plural';
import {formatNoteTitle} from '../../../common/text';
import {
  addDays,
  formatClockTime,
  formatShortDate,
  getDay,
} from '../../../common/time';

const PHASE_LABELS = {
  push: 'Uploading your notes',
  pull: 'Downloading your notes',
  apply: 'Adding notes to this device',
  upload: 'Uploading photos',
  download: 'Downloading photos',
};

const STATUS_MESSAGES = {
  idle: {
    icon: CloudCheck,
    color: 'accent',
    title: 'Up to date',
    description: 'Your notes are backed up and ready on your other devices.',
  },
  pending: {
    icon: CloudUpload,
    color: 'accent',
    title: 'Almost up to date',
    description: 'Your latest changes will sync in a moment.',
  },
  syncing: {
    icon: RefreshCw,
    color: 'accent',
    title: 'Syncing',
    description: 'You can keep writing.',
  },
  offline: {
    icon: CloudOff,
    color: 'secondaryText',
    title: 'Offline',
    description:
      'Everything is saved on this device, and syncs as soon as Minuted can connect.',
  },
  error: {
    icon: CloudAlert,
    color: 'danger',
    title: 'Sync failed',
    description:
      'Minuted will keep trying. Check that this device has free storage and the latest version.',
  },
  rejected: {
    icon: CloudAlert,
    color: 'danger',
    title: 'Some changes didn’t sync',
    description: 'They are still on this device. Everything else is backed up.',
  },
  needsSignIn: {
    icon: CloudAlert,
    color: 'danger',
    title: 'Sign in to sync',
    description:
      'Your sign-in has expired. Your notes are still on this device.',
  },
  lapsed: {
    icon: CloudOff,
    color: 'secondaryText',
    title: 'Sync is off',
    description:
      'Your Pro subscription has ended. Your notes stay on this device, and sync again if you renew.',
  },
};

const REJECTION_REASONS = {
  quota_exceeded: 'Your photo storage is full. Delete some photos for good.',
  record_quota_exceeded:
    'Your sync storage is full. Delete some notes for good.',
  unreadable_file: 'The photo can’t be read. Attach it again.',
  missing_parent: 'It syncs once the entry or note that holds it does.',
};

const REJECTED_ENTITIES = {
  note: {label: 'Note', reason: 'Copy its entries into a new note.'},
  entry: {label: 'Deleted entry', reason: 'Edit it or write it again.'},
  image: {label: 'Photo', reason: 'Remove the photo and attach it again.'},
};

/** Returns `{icon, color, title, description}` for the state of the `sync` store. */
export function getStatusMessage({status, pendingCount}) {
  const isPending = status === 'idle' && pendingCount > 0;
  return STATUS_MESSAGES[isPending ? 'pending' : status];
}

export function getProgressFraction({completedCount, totalCount}) {
  return Math.min(completedCount / totalCount, 1);
}

export function formatProgress(progress) {
  const {phase, completedCount, totalCount} = progress;
  const position = ['upload', 'download'].includes(phase)
    ? `${completedCount + 1} of ${totalCount}`
    : `${Math.floor(getProgressFraction(progress) * 100)}%`;
  return `${PHASE_LABELS[phase]} — ${position}`;
}

/** Returns the line of the notes list, or null if nothing waits or needs attention. */
export function formatStatusLine(sync) {
  const {status, pendingCount, progress, rejectedCount, lastSyncAt} = sync;
  if (['disabled', 'idle', 'lapsed'].includes(status)) {
    return null;
  }
  if (status === 'rejected') {
    return `${formatCount(rejectedCount, 'change')} didn’t sync`;
  }
  if (status === 'syncing' && progress) {
    return formatProgress(progress);
  }
  const {title} = STATUS_MESSAGES[status];
  if (pendingCount > 0) {
    return `${title} — ${formatCount(pendingCount, 'change')} waiting`;
  }
  // Before its first sync, a device may lack notes that the user expects to see.
  const needsAttention =
    ['needsSignIn', 'error'].includes(status) || lastSyncAt === null;
  return needsAttention ? title : null;
}

/** Formats a `{createdAt, tzOffsetMin}` as `Today at 09:41` or `6 Jan at 9:41 AM`. */
export function formatSyncTime(timestamp, {today, uses24HourClock}) {
  const day = getDay(timestamp);
  const dayLabel =
    {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'}[day] ??
    formatShortDate(day, today);
  return `${dayLabel} at ${formatClockTime(timestamp, {uses24HourClock})}`;
}

/** Returns `{label, description}` for an element of `sync.rejections`. */
export function describeRejection({entity, reason, text}) {
  const defaults = REJECTED_ENTITIES[entity];
  const title = text?.trim() ? formatNoteTitle(text) : null;
  const labels = {entry: title, image: title && `Photo in “${title}”`};
  return {
    label: labels[entity] ?? defaults.label,
    description:
      REJECTION_REASONS[reason] ?? `Couldn’t be backed up. ${defaults.reason}`,
  };
}
