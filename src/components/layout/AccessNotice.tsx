import {useSignIn} from '../../stores/auth/signInStore';
import {useIsOnline} from '../../stores/deviceStore';
import {Notice} from '../common';

interface AccessNoticeProps {
  title: string;
  detail?: string;
  label?: string;
  className?: string;
}

/** Names what this sign-in doesn't cover, and offers to sign in again. */
export function AccessNotice({
  label = 'Grant project access',
  ...notice
}: AccessNoticeProps) {
  const signInAgain = useSignIn(state => state.grantAccess);
  const action = useIsOnline() ? {label, onPress: signInAgain} : undefined;
  return <Notice {...notice} action={action} />;
}
