import Archive from 'lucide-react-native/icons/archive';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {formatCount} from '../../../common/plural';
import {formatClockTime, formatShortDate, getDay} from '../../../common/time';
import {AppText} from '../../components/app_text';
import {Introduction} from '../../components/backup/introduction';
import {formatNumber} from '../../components/backup/labels';
import {Notice} from '../../components/backup/notice';
import {TaskProgress} from '../../components/backup/task_progress';
import {Cell} from '../../components/cells/cell';
import {CellGroup} from '../../components/cells/cell_group';
import {Button} from '../../components/controls/button';
import {
  ErrorView,
  LoadingView,
  StatusView,
} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen, Screen} from '../../components/screen';
import {useStore} from '../../components/store_context';
import {formatByteCount} from '../../export/backup/limits';

function formatLastBackup(timestamp, {today, uses24HourClock}) {
  if (!timestamp) {
    return 'Never';
  }
  const day = getDay(timestamp);
  const date = day === today ? 'Today' : formatShortDate(day, today);
  return `${date}, ${formatClockTime(timestamp, {uses24HourClock})}`;
}

function BackupResult({result}) {
  const {fileName, byteCount, missingImageCount, hasUnsavedChanges} = result;
  const isIncomplete = missingImageCount > 0 || hasUnsavedChanges;
  return (
    <Notice
      isError={isIncomplete}
      title={isIncomplete ? 'Backup created, but incomplete' : 'Backup created'}
      paragraphs={[
        `${fileName} · ${formatByteCount(byteCount)}`,
        missingImageCount > 0 &&
          `It lacks ${formatCount(missingImageCount, 'image')} that this device has not downloaded. Back up again once sync has finished.`,
        hasUnsavedChanges &&
          'It lacks your latest changes, which could not be saved yet.',
      ]}
    />
  );
}

export const BackupScreen = observer(() => {
  const {backup, clock} = useStore();
  const {summary, task, result, failure} = backup;
  const header = <ScreenHeader title="Back up to a file" />;

  useEffect(() => {
    backup.loadSummary();
  }, [backup]);

  function renderStatus() {
    if (backup.hasReadFailed) {
      return (
        <ErrorView
          title="Your notes could not be read"
          onRetry={backup.loadSummary}
        />
      );
    }
    return summary ? (
      <StatusView
        icon={Archive}
        title="Nothing to back up yet"
        message="Write a note first, then come back to save a copy."
      />
    ) : (
      <LoadingView />
    );
  }

  if (!summary?.entryCount) {
    return <Screen header={header}>{renderStatus()}</Screen>;
  }
  return (
    <FormScreen header={header}>
      <Introduction
        icon={Archive}
        title="All your notes in one file"
        message="Import it on any device to get everything back, with times and images. Each note is also inside as plain text.">
        {result && <BackupResult result={result} />}
        {failure && (
          <Notice
            isError
            title="No backup was made"
            paragraphs={[failure.explanation]}
          />
        )}
        <CellGroup>
          <Cell label="Notes" value={formatNumber(summary.noteCount)} />
          <Cell label="Entries" value={formatNumber(summary.entryCount)} />
          {summary.imageCount > 0 && (
            <Cell
              label="Images"
              value={`${formatNumber(summary.imageCount)} · ${formatByteCount(summary.imageBytes)}`}
            />
          )}
          <Cell
            label="Last backup"
            value={formatLastBackup(summary.lastBackup, clock)}
          />
        </CellGroup>
        {task ? (
          <TaskProgress task={task} />
        ) : (
          <Button
            label="Back up now"
            isBusy={backup.isBusy}
            onPress={() => backup.createBackup()}
          />
        )}
        <AppText variant="caption" color="secondaryText" isCentered>
          The file is not encrypted, so keep it somewhere private. Recently
          deleted is not included.
        </AppText>
      </Introduction>
    </FormScreen>
  );
});
