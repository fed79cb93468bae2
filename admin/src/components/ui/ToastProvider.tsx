import { SECOND_MS } from '@fresh-sheet/domain/time/durations';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';

const TOAST_DURATION_MS = 6 * SECOND_MS;

interface Toast {
  message: string;
  isError?: boolean;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div role="status">
        {toast && (
          <p className="toast">
            {toast.isError ? <IoAlertCircle aria-hidden /> : <IoCheckmarkCircle aria-hidden />}
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}
