export {AddSprint} from './AddSprint';
export {BackupNotices} from './BackupNotices';
export {FieldsSection} from './FieldsSection';
export {NewProjectButton} from './NewProjectButton';
export {DetailsSection, ManageSection} from './projectSections';
export {ProjectSettingsButton} from './ProjectSettingsButton';
