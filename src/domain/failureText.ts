import moment from 'moment';
import type {Failure} from './failure';

export const OFFLINE_HINT = 'Editing needs a connection';

export interface FailureText {
  title: string;
  detail: string;
}

const clockTime = (time: number): string => moment(time).format('LT');

function describeCause({kind, message, facts}: Failure): FailureText {
  const isService = facts.source === 'service';
  const party = isService ? 'The automation service' : 'GitHub';
  const organization = facts.organization ?? 'An organization';

  switch (kind) {
    case 'offline':
      return {title: 'Offline', detail: message || 'This needs a connection.'};
    case 'unreachable':
      return {
        title: `${party} can’t be reached`,
        detail: 'Check your connection and try again.',
      };
    case 'timeout':
    case 'tooHeavy':
      return {
        title: `${party} took too long`,
        detail: 'Try again in a moment.',
      };
    case 'unauthorized':
      return {
        title: 'Not signed in',
        detail: `${party} no longer accepts this sign-in.`,
      };
    case 'forbidden':
      return {
        title: 'No access',
        detail: message || 'Your account doesn’t have permission for this.',
      };
    case 'notFound':
      return {
        title: 'No access',
        detail: 'It was deleted, or your account can’t see it.',
      };
    case 'missingScope':
      return {
        title: 'More access needed',
        detail: 'Sign in again and grant all the access that Laneway asks for.',
      };
    case 'workflowScope':
      return {
        title: 'This changes a workflow',
        detail:
          'That needs the workflow scope, which Laneway doesn’t ask for. Do it on GitHub instead.',
      };
    case 'appRestricted':
      return {
        title: `${organization} restricts third-party apps`,
        detail:
          'Request an owner’s approval on GitHub, under Settings › Applications › Authorized OAuth Apps › Laneway.',
      };
    case 'singleSignOn':
      return {
        title: `${organization} requires single sign-on`,
        detail:
          'Start a single sign-on session with it on GitHub, then sign in to Laneway again. For a personal token, choose Configure SSO beside it on GitHub.',
      };
    case 'ipRestricted':
      return {
        title: `${organization} has an IP allow list`,
        detail: 'Connect to its network or VPN, then try again.',
      };
    case 'intercepted':
      return {
        title: `${party} is blocked on this network`,
        detail:
          'A proxy or firewall answered instead. Sign in to the network or use another, then try again.',
      };
    case 'rateLimited':
      return {
        title: 'GitHub’s rate limit is used up',
        detail: facts.retryAt
          ? `It resets at ${clockTime(facts.retryAt)}.`
          : 'It resets within the hour.',
      };
    case 'throttled':
      return {
        title: `${party} asked Laneway to slow down`,
        detail: facts.retryAt
          ? `Try again after ${clockTime(facts.retryAt)}.`
          : 'Try again in a minute.',
      };
    case 'incomplete':
      return {
        title: 'Some details are missing',
        detail: `GitHub couldn’t give ${message}.`,
      };
    case 'rejected':
      return {title: 'Not accepted', detail: message};
    case 'server':
      return {
        title: `${party} had a problem`,
        detail: message || 'Try again in a moment.',
      };
    case 'storage':
      return {title: 'This device’s storage failed', detail: message};
    case 'changedSince':
      return message
        ? {title: 'Not saved', detail: message}
        : {title: 'Not undone', detail: 'It has been changed since.'};
    case 'cancelled':
    case 'unexpected':
      return {title: 'Something went wrong', detail: message || 'Try again.'};
  }
}

/** Words a failure for people. */
export function describeFailure(failure: Failure): FailureText {
  const text = describeCause(failure);
  return failure.facts.isUnconfirmed
    ? {...text, detail: 'It may have gone through. Laneway will check again.'}
    : text;
}

/** Title and detail as one line, for toasts and lists of failures. */
export function failureLine(failure: Failure): string {
  const {title, detail} = describeFailure(failure);
  return detail ? `${title}. ${detail}` : title;
}
