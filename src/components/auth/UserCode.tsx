import moment from 'moment';
import {useState} from 'react';
import {View} from 'react-native';
import {hostLabel} from '../../domain/address';
import {describeFailure} from '../../domain/failureText';
import {useSignIn, type StepNamed} from '../../stores/auth/signInStore';
import {useIsOnline} from '../../stores/deviceStore';
import {useServices} from '../../stores/scope';
import {Button, Notice, Spinner, Text, useBackButton, useNow} from '../common';
import {Headline} from './Headline';
import {usePageOpener} from './usePageOpener';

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

export function UserCode({
  userCode,
  verificationUrl,
  expiresAt,
  failure,
}: StepNamed<'waiting'>) {
  const {clipboard} = useServices();
  const cancel = useSignIn(state => state.cancel);
  const [isCopied, setIsCopied] = useState(false);
  const isOnline = useIsOnline();
  const {openPage, pageNotice} = usePageOpener();
  useBackButton(cancel);

  const copy = () => {
    clipboard.copy(userCode);
    setIsCopied(true);
  };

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
      <View className="gap-3">
        <Button
          label="Open verification page"
          onPress={() => openPage(verificationUrl)}
        />
        <Text
          selectable
          size="footnote"
          tone="ink-soft"
          className="text-center">
          {`Or go to ${hostLabel(verificationUrl)} on any device.`}
        </Text>
        {pageNotice}
        {failure && isOnline && (
          <Notice
            tone="caution"
            title={describeFailure(failure).title}
            detail="Laneway keeps trying while the code lasts."
          />
        )}
      </View>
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
