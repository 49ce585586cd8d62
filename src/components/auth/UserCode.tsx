import moment from 'moment';
import {useState} from 'react';
import {View} from 'react-native';
import {useSignIn} from '../../stores/auth/signInStore';
import {useServices} from '../../stores/scope';
import {Button, Notice, Spinner, Text, useBackButton, useNow} from '../common';
import {Headline} from './Headline';

function Countdown({until}: {until: number}) {
  const left = moment.utc(Math.max(0, until - useNow(1000))).format('m:ss');
  return (
    <View className="mt-4 flex-row items-center justify-center gap-2">
      <Spinner label="Waiting" />
      <Text size="footnote" tone="ink-faint" className="shrink">
        Waiting for approval · expires in {left}
      </Text>
    </View>
  );
}

interface UserCodeProps {
  userCode: string;
  verificationUrl: string;
  expiresAt: number;
}

export function UserCode({
  userCode,
  verificationUrl,
  expiresAt,
}: UserCodeProps) {
  const {browser, clipboard} = useServices();
  const cancel = useSignIn(state => state.cancel);
  const [isCopied, setIsCopied] = useState(false);
  const [hasNoBrowser, setHasNoBrowser] = useState(false);
  useBackButton(cancel);

  const copy = () => {
    clipboard.copy(userCode);
    setIsCopied(true);
  };
  const openPage = () =>
    browser.open(verificationUrl).catch(() => setHasNoBrowser(true));

  return (
    <>
      <Headline
        title="Enter this code on GitHub"
        detail="Laneway continues by itself as soon as you approve."
      />
      <View className="mb-4 items-center gap-1 rounded-lg border border-line bg-card pb-2.5 pt-7">
        <Text
          testID="user-code"
          selectable
          font="mono-bold"
          allowFontScaling={false}
          className="tracking-[4px]"
          style={CODE_SIZE}>
          {userCode}
        </Text>
        <Button
          label={isCopied ? 'Copied' : 'Copy'}
          icon={isCopied ? 'check' : 'copy'}
          variant="plain"
          onPress={copy}
        />
      </View>
      <Button label="Open verification page" onPress={openPage} />
      {hasNoBrowser && (
        <Notice
          tone="caution"
          title="The page didn’t open"
          detail={`Enter the code at ${verificationUrl} in any browser.`}
          className="mt-4"
        />
      )}
      <Countdown until={expiresAt} />
      <Button
        label="Cancel"
        variant="plain"
        compact
        onPress={cancel}
        className="mt-2 self-center"
      />
    </>
  );
}

const CODE_SIZE = {fontSize: 36, lineHeight: 44};
