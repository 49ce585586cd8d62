export {ConflictNotice} from './ConflictNotice';
