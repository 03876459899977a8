import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {formatShortDate, getDay} from '../../../common/time';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {SectionLabel} from '../cells/section_label';
import {EntryExcerpt} from '../deleted/entry_excerpt';
import {useStore} from '../store_context';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {Introduction} from './introduction';
import {formatContentCounts, formatNumber} from './labels';
import {LineReport} from './line_report';
import {useAnnouncement} from './use_announcement';

const SAMPLE_NOTE_COUNT = 3;
const SAMPLE_LINE_COUNT = 3;

const FORMAT_LABELS = {
  backup: 'Minuted backup',
  export: 'Minuted text export',
  jrnl: 'jrnl journal',
  markdown: 'Markdown daily notes',
};

const OUTCOME_LABELS = {
  added: {label: 'New'},
  restored: {label: 'Brought back', description: 'Deleted on this device'},
  updated: {label: 'Updated', description: 'The backup has the newer text'},
  kept: {label: 'Changed since', description: 'Your newer text stays as it is'},
  unchanged: {label: 'Already here'},
};

function describeSource({formats, createdAt}, files, clock) {
  const label = formats.map(format => FORMAT_LABELS[format]).join(', ');
  if (createdAt !== undefined) {
    const day = getDay({...clock.getTimestamp(), createdAt});
    return `${label} from ${formatShortDate(day, clock.today)}`;
  }
  return `${label} · ${files.length === 1 ? files[0].name : formatCount(files.length, 'file')}`;
}

/** What the chosen files hold, and what importing them would change. */
export const ImportPreview = observer(({importer}) => {
  const {clock} = useStore();
  const styles = useStyles();
  const {plan, source} = importer.preview;
  const notes = [...plan.notes.values()];
  const hasChanges = notes.length > 0;
  const title = hasChanges
    ? `${formatContentCounts(plan)} to import`
    : 'Nothing new to import';
  useAnnouncement([title]);
  return (
    <>
      <Introduction
        icon={hasChanges ? FileSearch : CircleCheck}
        title={title}
        message={describeSource(source, importer.files, clock)}
      />
      <SectionLabel>Entries found</SectionLabel>
      <CellGroup>
        {Object.entries(plan.counts)
          .filter(([, count]) => count > 0)
          .map(([outcome, count]) => (
            <Cell
              key={outcome}
              testID="import-count"
              {...OUTCOME_LABELS[outcome]}
              value={formatNumber(count)}
            />
          ))}
      </CellGroup>
      {source.titleLines && <LineReport importer={importer} />}
      {hasChanges && (
        <SectionLabel>In {formatCount(notes.length, 'note')}</SectionLabel>
      )}
      {notes.slice(0, SAMPLE_NOTE_COUNT).map(note => (
        <View key={note.record.id} style={styles.card}>
          <AppText variant="strong" numberOfLines={2}>
            {note.title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatContentCounts(note)}
          </AppText>
          <EntryExcerpt
            entries={note.sampleEntries}
            numberOfLines={SAMPLE_LINE_COUNT}
          />
        </View>
      ))}
      {notes.length > SAMPLE_NOTE_COUNT && (
        <AppText variant="caption" color="secondaryText" isCentered>
          and {formatCount(notes.length - SAMPLE_NOTE_COUNT, 'more note')}
        </AppText>
      )}
    </>
  );
});

const useStyles = createStylesHook(theme => ({
  card: {
    gap: 4,
    marginBottom: 10,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
}));
