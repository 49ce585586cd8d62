export {LicenceList} from './LicenceList';
