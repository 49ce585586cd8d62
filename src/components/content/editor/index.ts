export {CandidateRow} from './CandidateRow';
export {NewItemForm} from './NewItemForm';
export {RepositoryPicker} from './RepositoryPicker';
export {CreationQuestion} from './CreationQuestion';
export {EditItemForm} from './EditItemForm';
export {useAdditions} from './useAdditions';
