import {observer} from 'mobx-react';
import {createLazyComponent} from '../lazy/lazy_component';
import {useStore} from '../store_context';

const ExportSheet = createLazyComponent(
  async () => (await import('./export_sheet')).ExportSheet,
);

export const ExportSheetHost = observer(() => {
  const {request, closeSheet} = useStore().exporter;
  return request && <ExportSheet request={request} onClose={closeSheet} />;
});
