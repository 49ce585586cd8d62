export {ContentIcon, contentLookOf} from './ContentIcon';
export {ContentList} from './ContentList';
export {ContentSummary} from './ContentSummary';
export {
  CHECK_FACTS,
  hasPullRequestFacts,
  PullRequestFacts,
} from './PullRequestFacts';
