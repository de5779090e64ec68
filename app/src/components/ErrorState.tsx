import { NOT_FOUND } from '@learning/core/contract/refusal';
import type { ReactElement } from 'react';
import { useBackAction } from '../hooks/useBackAction';
import { toApiError } from '../services/apiError';
import { DeniedState } from './DeniedState';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry?: () => unknown;
}

/** Says why something did not load, and what to do next. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const back = useBackAction();
  const { status, code, message } = toApiError(error);
  if (status === 403) return <DeniedState message={message} />;
  if (status === 404) {
    return (
      <EmptyState
        icon="file-search"
        title={NOT_FOUND}
        hint="It may have been removed, or the link may be wrong."
        action={back}
      />
    );
  }
  const retry = onRetry && ({ label: 'Try again', icon: 'refresh', onPress: onRetry } as const);
  return code === 'offline' ? (
    <EmptyState
      icon="cloud-off-outline"
      title={message}
      hint="Check your connection, then try again."
      action={retry}
    />
  ) : (
    <EmptyState icon="alert-circle" title="This didn't load" hint={message} action={retry} />
  );
}
