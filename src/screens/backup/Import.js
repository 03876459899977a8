import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';

export const ImportScreen = () => <Screen header={<ScreenHeader />} />;
