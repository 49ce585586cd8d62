import {View} from 'react-native';
import {
  Button,
  ButtonRow,
  Spinner,
  Text,
  useDoubleTapGuard,
  useAnnouncement,
  type Action,
} from '../common';

interface WaitingProps {
  label: string;
  action?: Action;
  onCancel(): void;
}

/** Takes the place of a screen's buttons while another party has the next move. */
export function Waiting({label, action, onCancel}: WaitingProps) {
  useDoubleTapGuard(label);
  useAnnouncement(label);
  return (
    <View className="gap-2.5">
      <View
        role="status"
        aria-live="polite"
        className="min-h-8 flex-row items-center justify-center gap-2.5">
        <Spinner />
        <Text tone="ink-soft" className="shrink">
          {label}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={onCancel}
          className="grow"
        />
        {action && <Button {...action} className="grow" />}
      </ButtonRow>
    </View>
  );
}
