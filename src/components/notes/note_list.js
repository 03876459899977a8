import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {formatEntryCount} from '../../../common/plural';
import {getNoteLabels} from '../../utils/note_labels';
import {SectionLabel} from '../cells/section_label';
import {PagedList} from '../list/paged_list';
import {useStore} from '../store_context';
import {PAGE_MARGIN} from '../theme/metrics';
import {NoteRow} from './note_row';

function buildItems(notes, clock, selectedNoteId) {
  let previousSection;
  return notes.map(note => {
    const {section, time} = getNoteLabels(note, clock);
    const sectionLabel = section === previousSection ? null : section;
    previousSection = section;
    return {
      sectionLabel,
      noteId: note.id,
      title: note.title,
      details: `${time} · ${formatEntryCount(note.entryCount)}`,
      isSelected: note.id === selectedNoteId,
    };
  });
}

const getItemKey = item => item.noteId;

const NoteList = observer(
  ({selectedNoteId, paddingBottom, onOpen, onDelete}) => {
    const {clock, noteList} = useStore();
    const renderItem = ({item: {sectionLabel, ...rowProps}}) => (
      <>
        {sectionLabel && (
          <SectionLabel style={styles.sectionLabel}>
            {sectionLabel}
          </SectionLabel>
        )}
        <NoteRow {...rowProps} onOpen={onOpen} onDelete={onDelete} />
      </>
    );
    return (
      <GestureHandlerRootView>
        <PagedList
          data={buildItems(noteList.notes, clock, selectedNoteId)}
          keyExtractor={getItemKey}
          renderItem={renderItem}
          onEndReached={() => noteList.loadNextPage()}
          contentContainerStyle={{paddingBottom}}
        />
      </GestureHandlerRootView>
    );
  },
);

export default NoteList;

const styles = StyleSheet.create({
  sectionLabel: {
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 14,
    paddingBottom: 2,
  },
});
