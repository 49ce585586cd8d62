import {useState} from 'react';
import {disabledText, type DisabledReason} from '../../domain/disabledReason';
import type {Project} from '../../domain/project';
import type {ProjectPart, ProjectSettings} from '../../domain/projectSetup';
import {countOf} from '../../domain/text';
import {changedParts} from '../../domain/textEdit/merge';
import {useIsPending} from '../../stores/edit';
import {useProjectDisabledReason} from '../../stores/edit/disabledReasons';
import {
  setProjectClosed,
  unsavedProjectEdits,
} from '../../stores/projectSetup/projectSettings';
import {useAccount} from '../../stores/scope';
import {useUnsent} from '../../stores/unsentKind';
import {useUnsentText} from '../../stores/unsentTextStore';
import {ConfirmDialog, Fact, Row} from '../common';
import {Section} from '../planning/Section';
import {DetailsSheet} from './DetailsSheet';
import {NewProjectSheet} from './NewProjectSheet';
import {PART_LABELS} from './wording';

const NEEDS_ADMIN: DisabledReason = {kind: 'needsProjectAdmin'};

const accessFor = (reason?: DisabledReason) => ({
  disabled: Boolean(reason),
  hint: disabledText(reason),
});

interface SectionProps {
  project: Project;
  /** Missing until it has loaded. */
  settings?: ProjectSettings;
}

export function DetailsSection({project, settings}: SectionProps) {
  const [focused, setFocused] = useState<ProjectPart>();
  const {disabled, hint} = accessFor(useProjectDisabledReason(project));
  const isReady = useUnsentText(({isLoaded}) => isLoaded) && settings;
  const unsaved = useUnsent(unsavedProjectEdits, project.id);
  const unsavedParts = unsaved
    ? changedParts(unsaved.base, unsaved.edited)
    : {};
  const readme = settings?.readme.trim();
  const row = (part: ProjectPart, value?: string) => (
    <Row
      label={PART_LABELS[part]}
      value={value === '' ? 'None' : value}
      disabled={disabled || !isReady}
      hint={hint}
      onPress={() => setFocused(part)}>
      {part in unsavedParts && (
        <Fact icon="pencil" label="Unsaved" tone="caution" />
      )}
    </Row>
  );
  return (
    <>
      <Section label="Project">
        {row('title', project.title)}
        {row('description', settings?.description)}
        {row('readme', readme && countOf(readme.split('\n').length, 'line'))}
      </Section>
      {focused && settings && (
        <DetailsSheet
          project={project}
          settings={settings}
          focused={focused}
          onClose={() => setFocused(undefined)}
        />
      )}
    </>
  );
}

export function ManageSection({project, settings}: SectionProps) {
  const account = useAccount();
  const [sheet, setSheet] = useState<'copy' | 'close'>();
  const {closed} = settings ?? project;
  const copyReason = useProjectDisabledReason();
  const lacksRole = settings?.canToggleClosed === false;
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <Section label="Manage">
        <Row
          {...accessFor(copyReason)}
          icon="copy"
          label="Make a copy"
          onPress={() => setSheet('copy')}
        />
        <Row
          {...accessFor(copyReason ?? (lacksRole ? NEEDS_ADMIN : undefined))}
          icon={closed ? 'refresh-cw' : 'circle-slash'}
          label={closed ? 'Reopen project' : 'Close project'}
          detail={lacksRole ? disabledText(NEEDS_ADMIN) : undefined}
          tone={closed ? undefined : 'bad'}
          trailingIcon={null}
          busy={useIsPending(project.id, 'closed')}
          onPress={() =>
            closed
              ? setProjectClosed(account, project, false)
              : setSheet('close')
          }
        />
      </Section>
      {sheet === 'copy' && (
        <NewProjectSheet source={project} onClose={closeSheet} />
      )}
      {sheet === 'close' && (
        <ConfirmDialog
          title={`Close ${project.title}?`}
          message="It moves to the closed projects for everyone. Its items stay, and it can be reopened."
          confirmLabel="Close project"
          destructive
          onConfirm={() => setProjectClosed(account, project, true)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
