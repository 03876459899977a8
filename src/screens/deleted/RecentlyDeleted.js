import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';

export const RecentlyDeletedScreen = () => <Screen header={<ScreenHeader />} />;
