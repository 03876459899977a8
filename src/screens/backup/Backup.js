import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';

export const BackupScreen = () => <Screen header={<ScreenHeader />} />;
