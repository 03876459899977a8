import {useFocusEffect} from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ImportPreview} from '../../components/backup/import_preview';
import {ImportResult} from '../../components/backup/import_result';
import {ImportStart} from '../../components/backup/import_start';
import {Introduction} from '../../components/backup/introduction';
import {TaskProgress} from '../../components/backup/task_progress';
import {Button} from '../../components/controls/button';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen} from '../../components/screen';
import {useStore} from '../../components/store_context';
import {FORM_MAX_WIDTH, PAGE_MARGIN} from '../../components/theme/metrics';
import {createStylesHook} from '../../components/theme/theme';

const PreviewActions = observer(({importer}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const hasChanges = importer.preview.plan.changes.length > 0;
  return (
    <View style={[styles.footer, {paddingBottom: bottom + 12}]}>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={hasChanges ? 'Cancel' : 'Done'}
          style={styles.button}
          onPress={() => importer.reset()}
        />
        {hasChanges && (
          <Button
            testID="import-submit"
            label="Import"
            isBusy={Boolean(importer.task)}
            style={styles.button}
            onPress={() => importer.confirmImport()}
          />
        )}
      </View>
    </View>
  );
});

export const ImportScreen = observer(() => {
  const {backup, services} = useStore();
  const {importer} = backup;

  useFocusEffect(importer.openScreen);
  useFocusEffect(
    useCallback(
      () => services.documents.subscribeToDrops(importer.readFiles),
      [importer, services],
    ),
  );

  function renderStep() {
    switch (importer.status) {
      case 'preview':
        return <ImportPreview importer={importer} />;
      case 'writing':
        return (
          <Introduction
            icon={Import}
            title="Adding your notes"
            message="You can go back and keep writing meanwhile. Keep Minuted open until it is done.">
            <TaskProgress task={importer.task} />
          </Introduction>
        );
      case 'done':
        return (
          <ImportResult result={importer.result} onRestart={importer.reset} />
        );
      default:
        return <ImportStart importer={importer} />;
    }
  }

  return (
    <>
      <FormScreen header={<ScreenHeader title="Import" />}>
        {renderStep()}
      </FormScreen>
      {importer.status === 'preview' && <PreviewActions importer={importer} />}
    </>
  );
});

const useStyles = createStylesHook(theme => ({
  footer: {
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
  buttons: {
    flexDirection: 'row',
    gap: 8,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
  },
  button: {flex: 1},
}));
