import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/infrastructure/i18n/i18n';
import { Sheet } from './sheet';

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModal: jest.fn(({ children }) => children),
  BottomSheetScrollView: ({ children }) => children,
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildSheet(isOpen) {
  return <Sheet isOpen={isOpen} onClose={jest.fn()} title="Assign to" />;
}

function getModalProps() {
  return jest.mocked(BottomSheetModal).mock.lastCall[0];
}

it('hides a closed sheet whose dismissal the library never reports', () => {
  render(buildSheet(true));
  act(() => getModalProps().onAnimate());

  screen.rerender(buildSheet(false));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.queryByText('Assign to')).toBeNull();
});

it("renders nothing that stays in the library's portal after the sheet has unmounted", () => {
  render(buildSheet(true));
  const { containerComponent: Container } = getModalProps();
  screen.unmount();

  render(
    <Container>
      <Text>Stale content</Text>
    </Container>,
  );

  expect(screen.toJSON()).toBeNull();
});
