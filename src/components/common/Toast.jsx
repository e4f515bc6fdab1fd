import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTabBarHeight } from '../layout/tabBarMetrics';

const DURATION_MILLIS = 4000;
const DURATION_WITH_ACTION_MILLIS = 7000;

const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, action, onClose })`. `onClose` runs when the toast
 * expires, is replaced, or after its action.
 */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const tabBarHeight = useTabBarHeight();
  useAnnouncement(toast?.message);

  const showToast = useCallback(
    nextToast =>
      setToast(current => ({ ...nextToast, id: (current?.id ?? 0) + 1 })),
    [],
  );

  useEffect(
    () => () => {
      toast?.onClose?.();
    },
    [toast],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          action={toast.action}
          duration={
            toast.action ? DURATION_WITH_ACTION_MILLIS : DURATION_MILLIS
          }
          onDismiss={() => setToast(null)}
          wrapperStyle={[styles.wrapper, { bottom: tabBarHeight }]}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 12 },
  snackbar: { borderRadius: 14, marginHorizontal: 20 },
});
