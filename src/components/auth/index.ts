export {AccountRow, SwitchAccountRow} from './AccountRow';
export {MissingOrganization} from './MissingOrganization';
export {OtherAccount} from './OtherAccount';
export {SignInButtons} from './SignInButtons';
export {SignInChoice} from './SignInChoice';
export {TokenEntry} from './TokenEntry';
export {UserCode} from './UserCode';
export {Welcome} from './Welcome';
