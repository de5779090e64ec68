import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../hooks/useAction';
import { toApiError } from '../services/apiError';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and shows the reason when it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const [failure, setFailure] = useState<string>();
  const close = (): void => {
    setFailure(undefined);
    onClose();
  };
  const confirm = useAction(
    async () => {
      await onConfirm();
      close();
    },
    error => setFailure(toApiError(error).message),
  );
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={close}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={close} />
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={confirm.busy}
            onPress={confirm.run}
          />
        </ButtonRow>
      }
    >
      {!!message && (
        <Text variant="lead" tone="body">
          {message}
        </Text>
      )}
      {children}
      {!!failure && <Notice tone="danger">{failure}</Notice>}
    </Sheet>
  );
}
