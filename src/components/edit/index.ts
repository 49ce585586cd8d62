export {BulkReports} from './BulkReports';
