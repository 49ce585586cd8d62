export {MentionsRow} from './MentionsRow';
export {NewIssueButton} from './NewIssueButton';
export {ProjectFacts} from './ProjectFacts';
export {WorkSegments} from './WorkSegments';
