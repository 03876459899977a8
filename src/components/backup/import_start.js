import Import from 'lucide-react-native/icons/import';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {
  formatByteCount,
  MAX_BACKUP_BYTES,
  MAX_TEXT_BYTES,
} from '../../export/backup/limits';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {SectionLabel} from '../cells/section_label';
import {Button} from '../controls/button';
import {hasMousePointer} from '../theme/metrics';
import {Introduction} from './introduction';
import {Notice} from './notice';
import {TaskProgress} from './task_progress';

const formatLocation = ({fileName = 'Import failed', lineNumber}) =>
  lineNumber ? `${fileName}, line ${lineNumber}` : fileName;

/** The first step of an import: the choice of files, their reading, and why they were refused. */
export const ImportStart = observer(({importer}) => {
  const {failure, task} = importer;
  return (
    <>
      <Introduction
        icon={Import}
        title="Bring in your notes"
        message={`Entries keep their original times, and you see what was found before anything is added.${
          hasMousePointer() ? ' You can also drop files here.' : ''
        }`}>
        {failure && (
          <Notice
            isError
            title={formatLocation(failure)}
            paragraphs={[failure.explanation, 'Nothing was imported.']}
          />
        )}
        {task ? (
          <TaskProgress task={task} onCancel={importer.reset} />
        ) : (
          <Button
            label="Choose files"
            isBusy={importer.isPicking}
            onPress={() => importer.chooseFiles()}
          />
        )}
      </Introduction>
      <SectionLabel>What you can import</SectionLabel>
      <CellGroup>
        <Cell
          label="Minuted backup"
          description="The zip file from Back up to a file"
        />
        <Cell
          label="Minuted text export"
          description="Exported with clock times"
        />
        <Cell
          label="jrnl journal"
          description="Lines like “[2027-01-07 09:15] text”"
        />
        <Cell
          label="Markdown daily notes"
          description="2027-01-07.md with lines like “- 09:15 text”"
        />
      </CellGroup>
      <AppText variant="caption" color="secondaryText" style={styles.footnote}>
        One backup of up to {formatByteCount(MAX_BACKUP_BYTES)}, or any number
        of text files up to {formatByteCount(MAX_TEXT_BYTES)} together.
        Importing a file again adds nothing twice.
      </AppText>
    </>
  );
});

const styles = StyleSheet.create({footnote: {paddingTop: 8}});
