import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { AppText } from '../../components';
import { dismissToast, useToastStore } from '../../services/toast';
import { radius, spacing } from '../../theme';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a docked action. */
const BOTTOM_OFFSET = 88;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      onDismiss={dismissToast}
      style={styles.toast}
      wrapperStyle={{ bottom: BOTTOM_OFFSET + keyboardHeight }}
      testID="toast"
    >
      <AppText color="textInverse">{toast.message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.screen, borderRadius: radius.input },
});
