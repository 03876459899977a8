import {observer} from 'mobx-react';
import {lazy, Suspense} from 'react';
import {useStore} from '../store_context';

const ExportSheet = lazy(() => import('./export_sheet'));

export const ExportSheetHost = observer(() => {
  const {request} = useStore().exporter;
  return <Suspense>{request && <ExportSheet request={request} />}</Suspense>;
});
