import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {ActivityIndicator, View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {ProgressBar} from '../feedback/progress_bar';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {createStylesHook, useTheme} from '../theme/theme';
import {
  describeRejection,
  formatProgress,
  formatStatusLine,
  formatSyncTime,
  getProgressFraction,
  getStatusMessage,
} from './sync_messages';

const BADGE_SIZE = 40;

const StatusSummary = observer(() => {
  const {sync} = useStore();
  const styles = useStyles();
  const {icon, color, title, description} = getStatusMessage(sync);
  return (
    <View style={styles.summary}>
      <View style={styles.summaryRow}>
        <View style={styles.badge}>
          <Icon icon={icon} color={color} />
        </View>
        <View accessible aria-live="polite" style={styles.labels}>
          <AppText variant="strong" testID="sync-status">
            {(sync.status === 'offline' && formatStatusLine(sync)) || title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
      </View>
      {sync.status === 'syncing' && sync.progress && (
        <ProgressBar
          label={formatProgress(sync.progress)}
          fraction={getProgressFraction(sync.progress)}
        />
      )}
    </View>
  );
});

const SyncNowCell = observer(() => {
  const {sync, toasts} = useStore();
  const theme = useTheme();
  const isBusy = sync.manualSyncCount > 0;

  async function syncNow() {
    if (!isBusy && !(await sync.syncNow())) {
      toasts.showToast('Couldn’t sync. Your changes are saved on this device');
    }
  }

  return (
    <Cell label="Sync now" color="accent" aria-busy={isBusy} onPress={syncNow}>
      {isBusy && <ActivityIndicator color={theme.accent} aria-hidden />}
    </Cell>
  );
});

/** The sync status in Settings. It renders nothing for a user who has never had Pro. */
export const SyncSection = observer(() => {
  const {clock, services, sync} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();
  const {status, lastSyncAt, rejections} = sync;
  if (status === 'disabled') {
    return null;
  }
  const lastSyncTime = lastSyncAt && {
    createdAt: lastSyncAt,
    tzOffsetMin: services.locale.getTzOffsetMin(lastSyncAt),
  };
  const unlistedCount = sync.rejectedCount - rejections.length;

  function renderRejection({id, noteId, entryId, ...rejection}) {
    const openEntry = () => navigation.push('Editor', {noteId, entryId});
    return (
      <Cell
        key={id}
        testID="sync-rejection"
        {...describeRejection(rejection)}
        {...(entryId && {hasChevron: true, onPress: openEntry})}
      />
    );
  }

  return (
    <CellGroup style={styles.group}>
      <StatusSummary />
      {rejections.map(renderRejection)}
      {unlistedCount > 0 && (
        <Cell
          label={`And ${formatCount(unlistedCount, 'more change')}`}
          color="secondaryText"
        />
      )}
      <Cell
        accessible
        testID="sync-time"
        label="Last synced"
        value={lastSyncTime ? formatSyncTime(lastSyncTime, clock) : 'Not yet'}
      />
      <Cell
        accessible
        testID="sync-pending-count"
        label="Waiting to sync"
        value={formatCount(sync.pendingCount, 'change')}
      />
      {status !== 'needsSignIn' && status !== 'lapsed' && <SyncNowCell />}
    </CellGroup>
  );
});

const useStyles = createStylesHook(theme => ({
  group: {marginBottom: 12},
  summary: {gap: 12, padding: 14},
  // Two lines of description, so the cells below do not move as the status changes.
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: theme.background,
  },
  labels: {flex: 1, gap: 2},
}));
