export * from './IssueForm';
export * from './TemplateList';
