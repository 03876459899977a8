import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {ExportSession} from '../../stores/export/ExportSession';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {useTheme} from '../theme/theme';
import {ExportActions} from './export_actions';
import {ExportOptions} from './export_options';
import {ExportPreview} from './export_preview';
import {FormatPicker} from './format_picker';
import {ImageRenderer} from './image_renderer';
import {RangePicker} from './range_picker';

export const ExportSheet = observer(({request, onClose}) => {
  const store = useStore();
  const theme = useTheme();
  const navigation = useNavigation();
  const rendererRef = useRef(null);
  const [session] = useState(() => new ExportSession(store, request));
  const [isChoosingRange, setIsChoosingRange] = useState(false);

  useEffect(() => {
    session.loadSource();
    return () => session.cancelExport();
  }, [session]);

  // The browser's Back button changes the screen below the sheet.
  useEffect(() => {
    const getRouteKey = () => navigation.getCurrentRoute()?.key;
    const routeKey = getRouteKey();
    return navigation.addListener(
      'state',
      () => getRouteKey() !== routeKey && onClose(),
    );
  }, [navigation, onClose]);

  const footer = isChoosingRange ? (
    <Button label="Done" onPress={() => setIsChoosingRange(false)} />
  ) : (
    <ExportActions
      session={session}
      onSubmit={options =>
        session.runExport({
          ...options,
          theme: theme.name,
          renderer: rendererRef.current,
        })
      }
    />
  );

  return (
    <>
      <Sheet
        title={isChoosingRange ? 'Range' : 'Export'}
        footer={footer}
        onClose={onClose}>
        {isChoosingRange ? (
          <RangePicker session={session} />
        ) : (
          <>
            <FormatPicker session={session} />
            <ExportPreview session={session} />
            <ExportOptions
              session={session}
              onPressRange={() => {
                session.cancelExport();
                setIsChoosingRange(true);
              }}
            />
          </>
        )}
      </Sheet>
      <ImageRenderer ref={rendererRef} />
    </>
  );
});
