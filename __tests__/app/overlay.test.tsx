import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import '../../global.css';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  OverlayHost,
  Picker,
  Sheet,
  Text,
} from '../../src/components/common';
import {ScreenBoundary, Toasts} from '../../src/components/layout';
import {Failure} from '../../src/domain/failure';
import {AppContext, createApp} from '../../src/stores/scope';
import {useToasts} from '../../src/stores/toastStore';
import {androidBackButton} from '../support/native/backButton';
import {INSETS, press} from '../support/native/phone';

let app;
beforeEach(() => {
  app = createApp({haptics: {play: jest.fn()}});
});
afterEach(() => app.stop());

const renderToasts = isSheetOpen => <Toasts isSheetOpen={isSheetOpen} />;
const show = element =>
  render(
    <AppContext value={app}>
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayHost renderAbove={renderToasts}>{element}</OverlayHost>
      </SafeAreaInsetsContext>
    </AppContext>,
  );

const drawn = text => screen.queryByText(text, {includeHiddenElements: true});

function Opener({title, children}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

function ArchiveFlow({onArchive}) {
  const [step, setStep] = useState('menu');
  const close = () => setStep('closed');
  return (
    <>
      {step === 'menu' && (
        <ActionSheet
          title="Actions"
          actions={[{label: 'Archive…', onPress: () => setStep('question')}]}
          onClose={close}
        />
      )}
      {step === 'question' && (
        <ConfirmDialog
          title="Archive it?"
          confirmLabel="Archive"
          onConfirm={onArchive}
          onClose={close}
        />
      )}
    </>
  );
}

describe('sheets', () => {
  test('stack, hide what is under them, and close from the top by Android’s back button', async () => {
    const {handlers, pressBack, restore} = androidBackButton();
    await show(
      <Opener title="Filter">
        <Opener title="Labels" />
      </Opener>,
    );

    await press('Open Filter');
    await press('Open Labels');
    expect(screen.getByRole('heading')).toHaveTextContent('Labels');
    expect(screen.queryByText('Open Filter')).toBeNull();

    await pressBack();
    expect(screen.getByRole('heading')).toHaveTextContent('Filter');
    await pressBack();
    expect(screen.getByText('Open Filter')).toBeOnTheScreen();
    expect(handlers.size).toBe(0);
    await waitFor(() => expect(drawn('Filter')).toBeNull());

    restore();
  });

  test('one can open the next as it closes', async () => {
    const onArchive = jest.fn();
    await show(<ArchiveFlow onArchive={onArchive} />);
    await press('Archive…');
    await press('Archive');
    expect(onArchive).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(drawn(/Actions|Archive it/)).toBeNull());
  });
});

describe('a picker', () => {
  const options = Array.from({length: 2000}, (_, index) => ({
    id: `${index}`,
    label: `Café ${index}`,
  }));

  async function showPicker(props) {
    const handlers = {onPick: jest.fn(), onClose: jest.fn()};
    await show(
      <Picker
        title="Place"
        options={options}
        selected={['1']}
        {...handlers}
        {...props}
      />,
    );
    return handlers;
  }

  test('mounts few of many options, and finds any of them as people type', async () => {
    const {onPick, onClose} = await showPicker();
    expect(screen.getAllByRole('radio').length).toBeLessThan(60);

    await fireEvent.changeText(screen.getByLabelText('Search'), ' CAFE 1999');
    await press('Café 1999', 'radio');
    expect(onPick).toHaveBeenCalledWith(['1999']);
    expect(onClose).toHaveBeenCalled();
  });

  test('keeps several choices across searches, until Apply', async () => {
    const {onPick} = await showPicker({multiple: true, selected: ['1', '2']});
    await press('Café 2', 'checkbox');
    await fireEvent.changeText(screen.getByLabelText('Search'), '1500');
    await press('Café 1500', 'checkbox');
    expect(onPick).not.toHaveBeenCalled();

    await press('Apply');
    expect(onPick).toHaveBeenCalledWith(['1', '1500']);
  });

  test('can clear its value', async () => {
    const {onPick} = await showPicker({clearLabel: 'Clear'});
    await press('Clear');
    expect(onPick).toHaveBeenCalledWith([]);
  });

  test('shows a failure with Retry, not as an empty list', async () => {
    const onRetry = jest.fn();
    await showPicker({options: [], failure: new Failure('timeout'), onRetry});
    expect(screen.getByText('GitHub took too long')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing to choose from')).toBeNull();
    await press('Retry');
    expect(onRetry).toHaveBeenCalled();
  });
});

test('a toast is announced, and its action stays in reach over a sheet', async () => {
  const undo = jest.fn();
  await show(<Opener title="Filter" />);
  await act(() =>
    useToasts
      .of(app)
      .getState()
      .show({message: '2 of 2 updated', action: {label: 'Undo', run: undo}}),
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '2 of 2 updated',
  );

  await press('Open Filter');
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(drawn('2 of 2 updated')).toBeNull();
});

test('a refusal is felt, and good news is not', async () => {
  await show(null);
  const toasts = useToasts.of(app).getState();
  await act(() => toasts.show({message: '2 of 2 updated'}));
  await act(() => toasts.showFailure(new Failure('offline')));
  expect(app.services.haptics.play.mock.calls).toEqual([['refusal']]);
});

test('a screen that throws can be tried again', async () => {
  const logging = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Fragile() {
    if (isBroken) {
      throw new Error('broken');
    }
    return <Text>Mended</Text>;
  }
  await show(
    <ScreenBoundary>
      <Fragile />
    </ScreenBoundary>,
  );

  isBroken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logging.mockRestore();
});
