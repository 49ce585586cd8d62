export {IssueForm} from './IssueForm';
export {BLANK_ISSUE, TemplateList} from './TemplateList';
