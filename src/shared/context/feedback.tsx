import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { useAuth } from '../account/auth';
import {
  ConfirmationDialog,
  type Confirmation,
} from '../components/ConfirmationDialog';
import { Toast, type ToastContent } from '../components/Toast';
import { createRequiredContext } from './createRequiredContext';

interface Feedback {
  /** Shows a modal question, and resolves to whether the user confirmed it. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  showToast: (message: string, tone?: ToastContent['tone']) => void;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const [FeedbackValueProvider, useFeedback] =
  createRequiredContext<Feedback>('FeedbackProvider');
export { useFeedback };

export function FeedbackProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [confirmations, setConfirmations] = useState<PendingConfirmation[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const feedback = useMemo<Feedback>(
    () => ({
      requestConfirmation: confirmation =>
        new Promise(resolve =>
          setConfirmations(queue => [...queue, { ...confirmation, resolve }]),
        ),
      showToast: (message, tone = 'success') => setToast({ message, tone }),
    }),
    [],
  );
  const [confirmation] = confirmations;

  // A pending question names a record of the account that asked it.
  const accountId = useStore(useAuth().store, state => state.account?.id);
  const [previousAccountId, setPreviousAccountId] = useState(accountId);
  if (accountId !== previousAccountId) {
    setPreviousAccountId(accountId);
    setConfirmations([]);
  }

  function handleAnswer(isConfirmed: boolean): void {
    setConfirmations(queue => queue.filter(entry => entry !== confirmation));
    confirmation.resolve(isConfirmed);
  }

  return (
    <FeedbackValueProvider value={feedback}>
      {children}
      {toast && <Toast content={toast} onExpire={setToast} />}
      {confirmation && (
        <ConfirmationDialog {...confirmation} onAnswer={handleAnswer} />
      )}
    </FeedbackValueProvider>
  );
}
