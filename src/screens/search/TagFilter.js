import Hash from 'lucide-react-native/icons/hash';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {formatEntryCount} from '../../../common/plural';
import {normalizeTag} from '../../../common/tags';
import {SectionLabel} from '../../components/cells/section_label';
import {StatusView} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';
import {COLUMN_STYLE} from '../../components/search/column_style';
import {ExportResultsButton} from '../../components/search/export_results_button';
import {ResultsView} from '../../components/search/results_view';
import {useResultList} from '../../components/search/use_result_list';
import {PAGE_MARGIN} from '../../components/theme/metrics';
import {createTagSource} from '../../stores/results/result_sources';

export const TagFilterScreen = observer(({route}) => {
  const tag = normalizeTag(route.params.tag.replace(/^#/, ''));
  const resultList = useResultList(useMemo(() => createTagSource(tag), [tag]));
  const {summary} = resultList.state;
  return (
    <Screen
      header={
        <ScreenHeader
          title={`#${tag}`}
          right={<ExportResultsButton resultList={resultList} />}
        />
      }>
      <ResultsView
        resultList={resultList}
        header={
          summary && (
            <SectionLabel style={styles.count}>
              {formatEntryCount(summary.entryCount)}
            </SectionLabel>
          )
        }>
        <StatusView
          icon={Hash}
          title={`No entries with #${tag}`}
          message="Type this tag in any note, and that line will be listed here."
        />
      </ResultsView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  count: {
    ...COLUMN_STYLE,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 14,
    paddingBottom: 4,
  },
});
