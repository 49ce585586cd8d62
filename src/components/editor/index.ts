export {ProjectPicker} from './ProjectPicker';
export {RepositoryPicker} from './RepositoryPicker';
export {ResendDialog} from './ResendDialog';
