import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';

export const SignInScreen = () => <Screen header={<ScreenHeader />} />;
