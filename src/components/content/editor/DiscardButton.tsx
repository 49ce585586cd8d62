import {useState} from 'react';
import {Button, DiscardDialog, Text} from '../../common';

interface DiscardButtonProps {
  disabled: boolean;
  onDiscard(): void;
}

/** The end of a form that has unsent text. */
export function DiscardButton({disabled, onDiscard}: DiscardButtonProps) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Text size="footnote" tone="ink-faint" className="-mb-3 text-center">
        Your text stays on this device until you save or discard it.
      </Text>
      <Button
        label="Discard"
        variant="plain"
        disabled={disabled}
        onPress={() => setIsAsking(true)}
        className="self-center"
      />
      {isAsking && (
        <DiscardDialog
          onConfirm={onDiscard}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
