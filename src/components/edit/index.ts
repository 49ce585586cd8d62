export {EditReports} from './EditReports';
