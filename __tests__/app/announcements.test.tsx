import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Notice, TextField} from '../../src/components/common';

const announce = AccessibilityInfo.announceForAccessibility;
beforeEach(() => announce.mockClear());

test('VoiceOver reads a notice once, however often it is drawn', async () => {
  const notice = () => <Notice title="No access" detail="Ask an owner." />;
  await render(notice());
  await screen.rerender(notice());
  expect(announce.mock.calls).toEqual([['No access. Ask an owner.']]);
});

test('VoiceOver reads a field’s error as it appears, but not its hint', async () => {
  await render(<TextField label="Name" hint="Up to 40 characters" />);
  await screen.rerender(<TextField label="Name" error="Enter a name." />);
  expect(announce.mock.calls).toEqual([['Enter a name.']]);
});
