import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from './Toast';

const ToastContext = createContext(null);

const readingTimeMs = (message) => 2000 + message.length * 50;

export function ToastProvider({ children }) {
  const [current, setCurrent] = useState(null);

  const toast = useCallback((message, { tone } = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    setCurrent({ message, tone });
  }, []);

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(() => setCurrent(null), readingTimeMs(current.message));
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <ToastContext value={toast}>
      {children}
      {current && <Toast key={current.message} {...current} />}
    </ToastContext>
  );
}

/** `toast('Saved')`, or `toast(error.message, { tone: 'danger' })`. */
export const useToast = () => useContext(ToastContext);
