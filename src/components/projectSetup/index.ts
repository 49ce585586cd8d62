export * from './AddSprint';
export * from './BackupNotices';
export * from './FieldsSection';
export * from './NewProjectButton';
export * from './projectSections';
export * from './ProjectSettingsButton';
