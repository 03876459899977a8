import Link from 'lucide-react-native/icons/link';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Button} from '../../components/controls/button';
import {ShareLinkList} from '../../components/export/share_link_list';
import {
  ErrorView,
  LoadingView,
  StatusView,
} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen, Screen} from '../../components/screen';
import {useStore} from '../../components/store_context';

const ListStatus = observer(({isSignInRequired, onSignIn}) => {
  const {shareLinks} = useStore();
  if (isSignInRequired) {
    return (
      <StatusView icon={Link} title="Sign in to see your links">
        <Button label="Sign in" onPress={onSignIn} />
      </StatusView>
    );
  }
  if (shareLinks.status === 'failed') {
    return (
      <ErrorView
        title="Your links could not be loaded"
        message="Check your connection, then try again."
        onRetry={shareLinks.refreshLinks}
      />
    );
  }
  return shareLinks.status === 'loading' ? (
    <LoadingView />
  ) : (
    <StatusView
      icon={Link}
      title="No share links"
      message="To publish a read-only copy of a note, open it and choose Export, then Link."
    />
  );
});

export const ShareLinksScreen = observer(({navigation}) => {
  const {account, shareLinks} = useStore();
  const isSignInRequired = !account.isSignedIn || account.needsSignIn;
  const header = <ScreenHeader title="Share links" />;

  useEffect(() => {
    shareLinks.refreshLinks();
  }, [shareLinks]);

  return isSignInRequired || shareLinks.links.length === 0 ? (
    <Screen header={header}>
      <ListStatus
        isSignInRequired={isSignInRequired}
        onSignIn={() => navigation.navigate('SignIn')}
      />
    </Screen>
  ) : (
    <FormScreen header={header}>
      <ShareLinkList />
    </FormScreen>
  );
});
