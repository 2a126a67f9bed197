import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { DesignSystemProvider, Sheet, TextField } from '..';

function FilterSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <DesignSystemProvider>
      <Sheet isOpen={isOpen} onClose={onClose} title="Filter" closeLabel="Close">
        <TextField label="Price" />
      </Sheet>
    </DesignSystemProvider>
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('shows its content when isOpen becomes true', () => {
  render(<FilterSheet isOpen={false} onClose={jest.fn()} />);

  screen.rerender(<FilterSheet isOpen onClose={jest.fn()} />);

  expect(screen.getByLabelText('Price')).toBeOnTheScreen();
});

it('closes without calling onClose when isOpen becomes false', () => {
  const onClose = jest.fn();
  render(<FilterSheet isOpen onClose={onClose} />);

  screen.rerender(<FilterSheet isOpen={false} onClose={onClose} />);

  expect(screen.queryByLabelText('Price')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

it('consumes the Android back press to call onClose', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<FilterSheet isOpen onClose={onClose} />);
  const handleBackPress = addEventListener.mock.lastCall?.[1];

  const isConsumed = handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
