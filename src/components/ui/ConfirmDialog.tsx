import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Message } from './Message';

interface Props {
  title: string;
  body: string;
  action: string;
  failure?: string | null;
  isBusy?: boolean;
  /** False holds the action back while Cancel still works. */
  isArmed?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before anything is lost. */
export function ConfirmDialog({
  title,
  body,
  action,
  failure,
  isBusy,
  isArmed = true,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <AppDialog title={title} onDismiss={isBusy ? undefined : onCancel}>
      <AppText color="secondary">{body}</AppText>
      <Message text={failure} />
      <ButtonRow>
        <Button title="Cancel" disabled={isBusy} onPress={onCancel} />
        <Button look="danger" title={action} disabled={isBusy || !isArmed} onPress={onConfirm} />
      </ButtonRow>
    </AppDialog>
  );
}
