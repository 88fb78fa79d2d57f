import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [pending, setPending] = useState(null);

  const confirm = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ question, resolve }));
  }, []);

  function answer(confirmed) {
    setPending(null);
    pending.resolve(confirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && <ConfirmDialog {...pending.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

/** `await confirm({ title, message, confirmLabel, cancelLabel, destructive })` is true once the user agrees. */
export const useConfirm = () => useContext(ConfirmContext);
