import Mail from 'lucide-react-native/icons/mail';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {useStore} from '../store_context';
import {createStylesHook} from '../theme/theme';
import {Intro} from './intro';
import {useRequest} from './use_request';

const CODE_LENGTH = 6;

/** Returns the code within pasted `text`, such as an email's subject, or else its first digits. */
function extractCode(text) {
  const normalizedText = text.normalize('NFKC');
  const [candidate] = normalizedText.match(/\b\d{3}[\s-]?\d{3}\b/) ?? [
    normalizedText,
  ];
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/**
 * Asks for the code that was sent to `email`, and passes it to the asynchronous `onSubmit`. A
 * complete code submits itself unless `isDestructive`. `children` follow the Resend button.
 */
export function CodeForm({
  email,
  submitLabel,
  isDestructive,
  onSubmit,
  children,
}) {
  const {account, toasts} = useStore();
  const styles = useStyles();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const submission = useRequest();
  const resending = useRequest();

  function clearErrors() {
    submission.setErrorMessage(null);
    resending.setErrorMessage(null);
  }

  function clearCode() {
    setCode('');
    inputRef.current?.focus();
  }

  function submitCode(submittedCode) {
    clearErrors();
    if (submittedCode.length < CODE_LENGTH) {
      submission.setErrorMessage(
        `Enter all ${CODE_LENGTH} digits of the code.`,
      );
      return;
    }
    submission.runRequest(() =>
      onSubmit(submittedCode).catch(error => {
        if (error.code === 'invalid_code') {
          clearCode();
        }
        throw error;
      }),
    );
  }

  function changeCode(text) {
    const nextCode = extractCode(text);
    setCode(nextCode);
    clearErrors();
    if (
      nextCode.length === CODE_LENGTH &&
      nextCode !== code &&
      !isDestructive
    ) {
      submitCode(nextCode);
    }
  }

  const resendCode = () =>
    resending.runRequest(async () => {
      clearErrors();
      await account.requestCode(email);
      clearCode();
      toasts.showToast('New code sent');
    });

  // Submitting the field that a wrong code has just emptied must not replace that error.
  const submitEnteredCode = () =>
    (code || !submission.errorMessage) && submitCode(code);

  return (
    <>
      <Intro icon={Mail} title="Check your email">
        Enter the {CODE_LENGTH}-digit code sent to{'\n'}
        <AppText variant="detail">{email}</AppText>
      </Intro>
      <View style={styles.form}>
        <TextField
          ref={inputRef}
          label="Code"
          value={code}
          error={submission.errorMessage ?? resending.errorMessage}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          maxFontSizeMultiplier={1.5}
          style={styles.code}
          onChangeText={changeCode}
          onSubmitEditing={submitEnteredCode}
        />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={submission.isBusy}
          onPress={submitEnteredCode}
        />
        <View style={styles.actions}>
          <Button
            variant="plain"
            label="Resend code"
            isBusy={resending.isBusy}
            onPress={resendCode}
          />
          {children}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(theme => ({
  form: {gap: 16},
  code: {
    minHeight: 60,
    fontFamily: theme.typography.time.fontFamily,
    fontSize: 28,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginTop: -4,
  },
}));
