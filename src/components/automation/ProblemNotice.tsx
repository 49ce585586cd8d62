import type {AutomationProblem} from '../../domain/automation';
import {Notice} from '../common';

function wordingOf({
  kind,
  organization = 'An organization',
  byIpAllowList,
}: AutomationProblem) {
  if (byIpAllowList) {
    return {
      title: `${organization} allows only listed IP addresses`,
      detail:
        'Its pull requests move nothing until an owner adds the service’s address to the allow list.',
    };
  }
  switch (kind) {
    case 'project_unavailable':
      return {
        title: 'The service can’t open this project',
        detail: 'It may have been deleted.',
      };
    case 'organization_restricted':
      return {
        title: `${organization} hasn’t approved the service`,
        detail:
          'Its pull requests move nothing until an owner does. Request that on GitHub, under Settings › Applications › Authorized OAuth Apps.',
      };
    case 'single_sign_on':
      return {
        title: `${organization} requires single sign-on`,
        detail:
          'Start a session with it on GitHub, then disconnect and connect again.',
      };
    default:
      // Shown on the rule, or for the whole link.
      return undefined;
  }
}

export function ProblemNotice({problem}: {problem: AutomationProblem}) {
  const wording = wordingOf(problem);
  return wording ? <Notice tone="caution" {...wording} /> : null;
}
