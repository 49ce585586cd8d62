import {OFFLINE_HINT} from './failureText';

/** Why something can't be changed now. Logic goes by `kind`, never by the wording. */
export type DisabledReason =
  | {kind: 'offline'}
  | {kind: 'missingScope'}
  | {kind: 'readOnlyProject'}
  | {kind: 'needsProjectAdmin'}
  | {kind: 'takesNoIds'}
  | {kind: 'locked'}
  | {kind: 'archived'; repository?: string}
  | {kind: 'notAuthor'; repository: string}
  | {kind: 'needsTriage'; repository: string}
  | {kind: 'outsideOrganization'; organization: string};

/** The one place that words a disabled reason for people. */
export function disabledText(reason: DisabledReason): string;
export function disabledText(reason?: DisabledReason): string | undefined;
export function disabledText(reason?: DisabledReason): string | undefined {
  switch (reason?.kind) {
    case undefined:
      return undefined;
    case 'offline':
      return OFFLINE_HINT;
    case 'missingScope':
      return 'Editing needs project access';
    case 'readOnlyProject':
      return 'You can view this project but not edit it';
    case 'needsProjectAdmin':
      return 'Needs admin access to this project';
    case 'takesNoIds':
      return 'On this GitHub server, changing the list would clear every item’s value';
    case 'locked':
      return 'This conversation is locked to collaborators';
    case 'archived':
      return `${reason.repository ?? 'This repository'} is archived`;
    case 'notAuthor':
      return `Only the author and people with write access to ${reason.repository} can edit this`;
    case 'needsTriage':
      return `Needs triage access to ${reason.repository}`;
    case 'outsideOrganization':
      return `Only for issues in ${reason.organization}`;
  }
}

/** For notices: the offline banner already gives that reason. */
export const unlessOffline = (reason?: DisabledReason) =>
  reason?.kind === 'offline' ? undefined : reason;
