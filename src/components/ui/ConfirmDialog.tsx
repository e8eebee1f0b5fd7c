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
  onConfirm,
  onCancel,
}: Props) {
  return (
    <AppDialog title={title} onDismiss={isBusy ? undefined : onCancel}>
      <AppText color="secondary">{body}</AppText>
      <Message text={failure} />
      <ButtonRow>
        <Button title="Cancel" disabled={isBusy} onPress={onCancel} />
        <Button look="danger" title={action} isBusy={isBusy} onPress={onConfirm} />
      </ButtonRow>
    </AppDialog>
  );
}
