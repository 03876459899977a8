import {observer} from 'mobx-react';
import {useState} from 'react';
import {formatCount} from '../../../common/plural';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {SectionLabel} from '../cells/section_label';
import {SwitchCell} from '../cells/switch_cell';

const INITIAL_LINE_COUNT = 3;
const LINE_COUNT_STEP = 50;
const MAX_QUOTE_LENGTH = 120;

/** Accounts for the lines of text files that do not become an entry with a time of its own. */
export const LineReport = observer(({importer}) => {
  const {source} = importer.preview;
  const [limit, setLimit] = useState(INITIAL_LINE_COUNT);
  const omittedLines = (importer.includeTitles ? [] : source.titleLines).concat(
    source.emptyLines,
  );
  const remarks = [
    [
      source.untimedLineCount,
      'line',
      'without a time',
      'Imported with the time of the neighbouring entry',
    ],
    [
      source.midnightLineCount,
      'line',
      'on a day without times',
      'Imported at the start of that day',
    ],
    [source.emptyFileCount, 'file', 'without text', 'Nothing to import'],
  ].filter(([count]) => count > 0);

  return (
    <>
      {(remarks.length > 0 || source.titleLines.length > 0) && (
        <>
          <SectionLabel>Good to know</SectionLabel>
          <CellGroup>
            {remarks.map(([count, noun, qualifier, description]) => (
              <Cell
                key={qualifier}
                label={`${formatCount(count, noun)} ${qualifier}`}
                description={description}
              />
            ))}
            {source.titleLines.length > 0 && (
              <SwitchCell
                label="Import titles as entries"
                description={`${formatCount(source.titleLines.length, 'line')} of titles and properties`}
                isOn={importer.includeTitles}
                onChange={importer.setIncludeTitles}
              />
            )}
          </CellGroup>
        </>
      )}
      {omittedLines.length > 0 && (
        <>
          <SectionLabel>Left out: titles and lines without text</SectionLabel>
          <CellGroup>
            {omittedLines
              .slice(0, limit)
              .map(({text, fileName, lineNumber}, index) => (
                <Cell
                  key={index}
                  label={
                    text.length > MAX_QUOTE_LENGTH
                      ? `${text.slice(0, MAX_QUOTE_LENGTH)}…`
                      : text
                  }
                  description={`${fileName}, line ${lineNumber}`}
                />
              ))}
            {omittedLines.length > limit && (
              <Cell
                color="accent"
                label="Show more"
                value={formatCount(omittedLines.length - limit, 'more line')}
                onPress={() => setLimit(limit + LINE_COUNT_STEP)}
              />
            )}
          </CellGroup>
        </>
      )}
    </>
  );
});
