import {useState} from 'react';
import {View} from 'react-native';
import {hostLabel} from '../../domain/address';
import {newTokenUrl, tokenSettingsUrl} from '../../domain/auth/token';
import {parseHost} from '../../domain/auth/tokenForm';
import {useSignIn, type StepNamed} from '../../stores/auth/signInStore';
import {useIsOnline} from '../../stores/deviceStore';
import {Button, FailureNotice, Notice, TextField} from '../common';
import {SignInChoice} from './SignInChoice';
import {usePageOpener} from './usePageOpener';

const SCOPE_USES: Record<string, string> = {
  repo: 'private repositories and editing issues',
  project: 'working in projects',
  'read:org': 'your organizations’ projects',
};

const VERBATIM = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  enterKeyHint: 'go',
} as const;

const NEW_TOKEN = {
  title: 'Use a token',
  detail:
    'Paste a classic personal access token with the repo, project and read:org scopes.',
  linkLabel: 'Create a token',
  pageAt: newTokenUrl,
};

const PRESENT_TOKEN = {
  title: 'More access',
  detail:
    'Give your token the repo, project and read:org scopes on GitHub, or paste another. Then sign in again.',
  linkLabel: 'Edit the token',
  pageAt: (webUrl: string) => tokenSettingsUrl({tokenKind: 'personal', webUrl}),
};

export function TokenEntry(step: StepNamed<'token'>) {
  const submitToken = useSignIn(state => state.submitToken);
  const isOnline = useIsOnline();
  const {openPage, pageNotice} = usePageOpener();
  const [form, setForm] = useState(step.form);
  const [presentToken] = useState(step.form.token);

  const {linkLabel, pageAt, ...text} = presentToken ? PRESENT_TOKEN : NEW_TOKEN;
  // Messages about the submitted form are hidden once it is edited.
  const problems = (form === step.form && step.problems) || {};
  const webUrl = parseHost(form.host).value;
  const submit = () => isOnline && submitToken(form);

  return (
    <SignInChoice
      {...text}
      action={{
        label: 'Sign in',
        onPress: submit,
        busy: step.isChecking,
        disabled: !isOnline,
      }}>
      <View className="mb-4 gap-4">
        <TextField
          {...VERBATIM}
          label="Token"
          placeholder="ghp_…"
          secureTextEntry
          value={form.token}
          error={problems.token}
          readOnly={step.isChecking}
          onChangeText={token => setForm({...form, token})}
          onSubmitEditing={submit}
        />
        <TextField
          {...VERBATIM}
          label="Host"
          placeholder="github.com"
          inputMode="url"
          selectTextOnFocus
          value={form.host}
          error={problems.host}
          hint={
            webUrl
              ? `The token goes only to ${hostLabel(webUrl)}.`
              : 'github.com, or your Enterprise host.'
          }
          // The session's own token stays with its host.
          readOnly={
            step.isChecking ||
            Boolean(presentToken && form.token === presentToken)
          }
          onChangeText={host => setForm({...form, host})}
          onSubmitEditing={submit}
        />
        <Button
          label={linkLabel}
          icon="external-link"
          variant="secondary"
          compact
          disabled={!webUrl}
          onPress={() => webUrl && openPage(pageAt(webUrl))}
          className="self-start"
        />
        {pageNotice}
        {problems.failure && <FailureNotice failure={problems.failure} />}
        {problems.missingScopes && (
          <Notice
            tone="caution"
            title={`This token lacks ${problems.missingScopes.join(', ')}`}
            detail={problems.missingScopes
              .map(scope => `Laneway needs ${scope} for ${SCOPE_USES[scope]}.`)
              .join('\n')}
            action={{
              label: 'Continue anyway',
              onPress: () => submitToken(form, {acceptsFewerScopes: true}),
            }}
          />
        )}
      </View>
    </SignInChoice>
  );
}
