import {useState} from 'react';
import {unsentTextsIn, type UnsentText} from '../../domain/unsentText';
import {useRecords} from '../../stores/records/recordStore';
import {useUnsentText} from '../../stores/unsentTextStore';
import {useSharing} from '../../stores/useSharing';
import {
  Button,
  ButtonRow,
  Card,
  DiscardDialog,
  Row,
  SectionLabel,
  Sheet,
  Text,
} from '../common';

const PREVIEW_LENGTH = 70;

function previewOf(text: string): string {
  const letters = [...text.trim().replace(/\s*\n\s*/g, ' · ')];
  return (
    letters.slice(0, PREVIEW_LENGTH).join('') +
    (letters.length > PREVIEW_LENGTH ? '…' : '')
  );
}

interface UnsentSheetProps {
  unsent: UnsentText;
  subject?: string;
  onClose(): void;
}

function UnsentSheet({
  unsent: {key, label, text},
  subject,
  onClose,
}: UnsentSheetProps) {
  const sharing = useSharing();
  const keep = useUnsentText(state => state.keep);
  const [isAsking, setIsAsking] = useState(false);

  function copy() {
    sharing.copy(text);
    onClose();
  }

  return (
    <>
      <Sheet
        title={label}
        subtitle={subject}
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button
              label="Discard"
              variant="secondary"
              className="grow"
              onPress={() => setIsAsking(true)}
            />
            <Button label="Copy" className="grow" onPress={copy} />
          </ButtonRow>
        }>
        <Text selectable>{text}</Text>
      </Sheet>
      {isAsking && (
        <DiscardDialog
          onConfirm={() => keep(key, undefined)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function UnsentRow({unsent}: {unsent: UnsentText}) {
  const subject = useRecords(
    ({contents}) => contents.get(unsent.subjectId ?? '')?.title,
  );
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        label={previewOf(unsent.text)}
        detail={[unsent.label, subject].filter(Boolean).join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnsentSheet
          unsent={unsent}
          subject={subject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Keeps text in reach when what it was typed on has been deleted, or can't be opened. */
export function UnsentTextSection() {
  const texts = unsentTextsIn(useUnsentText(state => state.values));
  return texts.length === 0 ? null : (
    <>
      <SectionLabel>Unsent text</SectionLabel>
      <Card>
        {texts.map(unsent => (
          <UnsentRow key={unsent.key} unsent={unsent} />
        ))}
      </Card>
    </>
  );
}
