import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Reaches from the window's top down to the keyboard. Its children pad for the
 * home bar at all times; that padding slides under the keyboard.
 */
export function AboveKeyboard({children}: PropsWithChildren) {
  // Android needs the padding too: an edge-to-edge window is not resized.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useSafeAreaInsets().bottom}
      style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
