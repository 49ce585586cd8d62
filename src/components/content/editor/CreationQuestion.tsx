import type {Failure} from '../../../domain/failure';
import type {CreationAnswers} from '../../../stores/content/createItem';
import {questionIn} from '../../../stores/content/creationStep';
import {Button, Card, ConfirmDialog, Row, Sheet, Text} from '../../common';

interface CreationQuestionProps {
  failure?: Failure;
  /** Whether the text differs from the first try's. */
  hasNewText?: boolean;
  onAnswer(answers: CreationAnswers): void;
  onClose(): void;
}

/** Asks what creating an item stopped for, if it stopped for a question. */
export function CreationQuestion({
  failure,
  hasNewText,
  onAnswer,
  onClose,
}: CreationQuestionProps) {
  const question = questionIn(failure);
  if (!failure || !question) {
    return null;
  }
  if (question === 'resend') {
    return (
      <ConfirmDialog
        title="Send this draft again?"
        message={`${failure.message} Sending it again could make two.`}
        confirmLabel="Send again"
        cancelLabel="Wait"
        onConfirm={() => onAnswer({mayResend: true})}
        onClose={onClose}
      />
    );
  }

  const choose = (firstTry: CreationAnswers['firstTry']) => () => {
    onClose();
    onAnswer({firstTry});
  };
  return (
    <Sheet
      role="alertdialog"
      title="The first try went through"
      footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
      onClose={onClose}>
      <Text tone="ink-soft" className="mb-3">
        {failure.message}
      </Text>
      <Card>
        <Row
          label="Finish the first"
          icon="circle-check"
          detail={
            hasNewText
              ? 'What you typed since stays in this form.'
              : 'Nothing new is created.'
          }
          trailingIcon={null}
          onPress={choose('finish')}
        />
        {hasNewText && (
          <Row
            label="Edit the first"
            icon="pencil"
            detail="Opens it with your new text, ready to save."
            trailingIcon={null}
            onPress={choose('update')}
          />
        )}
        <Row
          label="Create another"
          icon="plus"
          detail="The first stays as it is."
          trailingIcon={null}
          onPress={choose('leave')}
        />
      </Card>
    </Sheet>
  );
}
