import {useEffect} from 'react';
import {AccessibilityInfo, Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../stores/scope';
import {useToasts, type Toast} from '../../stores/toastStore';
import {floatingShadow} from '../../theme';
import {
  Button,
  Icon,
  IconButton,
  Text,
  useIsKeyboardOpen,
  usePresence,
} from '../common';
import {useClearance} from './clearance';

const MARGIN = 12;

function ToastView({toast}: {toast: Toast}) {
  const {id, message, detail, tone, action} = toast;
  const dismiss = useToasts(state => state.dismiss);
  const presence = usePresence();
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(
        detail ? `${message}. ${detail}` : message,
      ),
    [message, detail],
  );
  const {haptics} = useServices();
  useEffect(() => {
    if (tone === 'bad') {
      haptics.play('refusal');
    }
  }, [haptics, tone]);

  return (
    <Animated.View style={[styles.toast, {opacity: presence}]}>
      <View
        className="flex-row items-center gap-2.5 rounded-md border border-line-bold bg-pressed pl-3.5"
        style={styles.raised}>
        {tone === 'bad' ? (
          <Icon name="circle-alert" tone="bad" />
        ) : (
          <Icon name="info" />
        )}
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2 py-2.5">
          <Text className="shrink">{message}</Text>
          {detail ? (
            <Text size="footnote" tone="ink-soft" className="shrink">
              {detail}
            </Text>
          ) : null}
        </View>
        {action ? (
          <Button
            label={action.label}
            variant="plain"
            compact
            onPress={() => {
              dismiss(id);
              action.run();
            }}
          />
        ) : (
          <IconButton
            icon="x"
            label="Dismiss"
            variant="plain"
            onPress={() => dismiss(id)}
          />
        )}
      </View>
    </Animated.View>
  );
}

/** Toasts move to the top while a sheet or the keyboard takes the bottom. */
export function Toasts({isSheetOpen}: {isSheetOpen: boolean}) {
  const toasts = useToasts(state => state.toasts);
  const insets = useSafeAreaInsets();
  const clearance = useClearance();
  const edge =
    useIsKeyboardOpen() || isSheetOpen
      ? {top: insets.top + MARGIN}
      : {bottom: insets.bottom + clearance + MARGIN};

  return (
    <View
      role="log"
      aria-label="Messages"
      className="absolute inset-x-4 items-center gap-2"
      style={[styles.stack, edge]}>
      {toasts.map(toast => (
        <ToastView key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  raised: {boxShadow: floatingShadow},
  stack: {pointerEvents: 'box-none'},
  toast: {width: '100%', maxWidth: 480},
});
