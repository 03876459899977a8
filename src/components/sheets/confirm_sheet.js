import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Sheet} from './sheet';

/** Asks for confirmation of an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={confirmLabel}
            isBusy={isBusy}
            onPress={() => onConfirm()}
          />
          <Button
            variant="secondary"
            label="Cancel"
            onPress={() => onClose()}
          />
        </>
      }>
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
