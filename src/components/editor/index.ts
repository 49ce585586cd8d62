export {CandidateRow} from './CandidateRow';
export {NewItemForm} from './NewItemForm';
export {ProjectPicker} from './ProjectPicker';
export {RepositoryPicker} from './RepositoryPicker';
export {ResendDialog} from './ResendDialog';
export {RevisionForm} from './RevisionForm';
export {useAdditions} from './useAdditions';
export {useContentSearch} from './useContentSearch';
