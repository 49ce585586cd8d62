import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {create} from 'zustand';
import {
  OverlayHost,
  SearchField,
  Sheet,
  TextField,
} from '../../src/components/common';
import {signedIn} from '../support/app';
import {renderApp} from '../support/native/app';
import {INSETS, press} from '../support/native/phone';

// The preset's TextInput never writes to the native field.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const NATIVE_FIELDS = [
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
  'react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent',
];

const written = [];
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = true;
  written.length = 0;
  for (const module of NATIVE_FIELDS) {
    jest
      .spyOn(jest.requireActual(module).Commands, 'setTextAndSelection')
      .mockImplementation((_view, _count, text) => written.push(text));
  }
});

const inSheet = field => (
  <Sheet title="Sheet" onClose={() => {}}>
    {field}
  </Sheet>
);

const PLACES = {
  'on a screen': field => field,
  'in a sheet': inSheet,
  'in a sheet over a sheet': field => inSheet(inSheet(field)),
};

const FIELDS = {
  'a text field': props => <TextField {...props} />,
  'a field of several lines': props => <TextField multiline {...props} />,
  'a search field': props => <SearchField {...props} />,
};

async function show(place, field, useText = useState) {
  function Owner() {
    const [value, onChangeText] = useText('');
    return place(field({label: 'Field', value, onChangeText}));
  }
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <OverlayHost renderAbove={() => null}>
        <Owner />
      </OverlayHost>
    </SafeAreaInsetsContext>,
  );
}

const nativeField = (label = 'Field') =>
  screen.getAllByLabelText(label).find(({props}) => props.onChange).props;

async function type(word, label) {
  const before = nativeField(label).text;
  for (let eventCount = 1; eventCount <= word.length; eventCount += 1) {
    const text = before + word.slice(0, eventCount);
    await act(async () =>
      nativeField(label).onChange({nativeEvent: {text, eventCount}}),
    );
  }
}

describe.each(Object.entries(PLACES))('%s', (_, place) => {
  test.each(Object.entries(FIELDS))(
    'typing in %s writes nothing back to it',
    async (_name, field) => {
      await show(place, field);
      await type('bug');
      expect(nativeField().text).toBe('bug');
      expect(written).toEqual([]);
    },
  );

  test('nor does text that a store holds', async () => {
    const useStore = create(() => ({text: ''}));
    const useText = () => [useStore().text, text => useStore.setState({text})];
    await show(place, FIELDS['a text field'], useText);
    await type('bug');
    expect(nativeField().text).toBe('bug');
    expect(written).toEqual([]);
  });

  test('an owner that refuses a change still has the last word', async () => {
    function useShortText() {
      const [text, setText] = useState('');
      return [text, typed => setText(typed.slice(0, 2))];
    }
    await show(place, FIELDS['a text field'], useShortText);
    await type('bug');
    await waitFor(() => expect(written).toEqual(['bu']));
  });
});

describe('the app’s own fields write nothing back', () => {
  async function launch() {
    global.IS_REACT_ACT_ENVIRONMENT = false;
    const {app, device} = await signedIn();
    app.stop();
    await renderApp(device);
  }
  const open = async text => fireEvent.press(await screen.findByText(text));

  async function typeIn(...labels) {
    for (const label of labels) {
      await waitFor(() => expect(nativeField(label).editable).not.toBe(false));
      written.length = 0;
      await type('bug', label);
      expect([label, written]).toEqual([label, []]);
      expect(nativeField(label).text).toMatch(/bug$/);
    }
  }

  test('in Search and on a pull request', async () => {
    await launch();
    await press('Search');
    await typeIn('Search or paste a link');
    await press('Back');
    await press(/Review requests/, 'tab');
    await open('Paginate the audit log endpoint');
    await typeIn('Add a comment');
    await press(/^Files changed/);
    await press(/^Line 2, added: import/);
    await typeIn('Comment on this line');
  });

  test('in a project', async () => {
    await launch();
    await press('Projects', 'tab');
    await open('Orbit 2.0');
    await typeIn('Search items');
    await press('Add');
    await press('New draft');
    await typeIn('Title', 'Description');
  });

  test('in a project’s settings', async () => {
    await launch();
    await press('Projects', 'tab');
    await open('Orbit 2.0');
    await press('Overview');
    await press('Project settings');
    await press('Add field');
    await typeIn('Name');
  });
});
