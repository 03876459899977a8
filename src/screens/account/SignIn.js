import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeForm} from '../../components/account/code_form';
import {FooterLinks} from '../../components/account/footer_links';
import {Intro} from '../../components/account/intro';
import {useLeaveScreen} from '../../components/account/use_leave_screen';
import {useRequest} from '../../components/account/use_request';
import {AppText} from '../../components/app_text';
import {Button} from '../../components/controls/button';
import {TextField} from '../../components/controls/text_field';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen} from '../../components/screen';
import {useStore} from '../../components/store_context';

function describePurpose({account, purchases}) {
  if (account.needsSignIn) {
    return 'Your session has ended. Your notes are safe on this device.';
  }
  return purchases.isUnconfirmed
    ? 'Your subscription is paid for. Add your email to turn on Pro.'
    : 'We’ll email you a code. There is no password, and a new address creates an account.';
}

const EmailStep = observer(({email, onChangeEmail, onCodeSent}) => {
  const {account, purchases} = useStore();
  const request = useRequest(
    'Enter a full email address, like name@example.com.',
  );

  const requestCode = () =>
    request.runRequest(async () => {
      await account.requestCode(email.trim());
      onCodeSent(email.trim());
    });

  return (
    <>
      <Intro title="Sign in">{describePurpose({account, purchases})}</Intro>
      <View style={styles.form}>
        <TextField
          label="Email"
          value={email}
          error={request.errorMessage}
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          enterKeyHint="send"
          onChangeText={text => {
            request.setErrorMessage(null);
            onChangeEmail(text);
          }}
          onSubmitEditing={requestCode}
        />
        <Button
          label="Send code"
          isBusy={request.isBusy}
          onPress={requestCode}
        />
        <AppText variant="caption" color="secondaryText" isCentered>
          {account.ownerEmail
            ? `The notes on this device belong to ${account.ownerEmail}. Another address opens a separate journal.`
            : 'With Pro, the notes on this device are backed up.'}
        </AppText>
      </View>
      <FooterLinks />
    </>
  );
});

function CodeStep({email, onChangeAddress}) {
  const {account, toasts} = useStore();

  async function signIn(code) {
    await account.signIn(email, code);
    toasts.showToast(`Signed in as ${account.email}`);
  }

  return (
    <CodeForm email={email} submitLabel="Sign in" onSubmit={signIn}>
      <Button
        variant="plain"
        label="Change address"
        onPress={onChangeAddress}
      />
    </CodeForm>
  );
}

export const SignInScreen = observer(() => {
  const {account} = useStore();
  const [email, setEmail] = useState(account.email ?? '');
  const [recipient, setRecipient] = useState(null);
  useLeaveScreen(account.token !== null);
  return (
    <FormScreen header={<ScreenHeader />}>
      {recipient ? (
        <CodeStep
          email={recipient}
          onChangeAddress={() => setRecipient(null)}
        />
      ) : (
        <EmailStep
          email={email}
          onChangeEmail={setEmail}
          onCodeSent={setRecipient}
        />
      )}
    </FormScreen>
  );
});

const styles = StyleSheet.create({form: {gap: 16}});
