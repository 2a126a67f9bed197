import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { Button, FONT_ASSETS, Stepper, TextField } from '..';

beforeAll(() => loadAsync(FONT_ASSETS));

describe('Button', () => {
  it('ignores a press while busy', async () => {
    const onPress = jest.fn();
    render(<Button label="Place order" isBusy onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Place order', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  const secure = { showLabel: 'Show password', hideLabel: 'Hide password' };

  it('masks secure text', () => {
    render(<TextField label="Password" secure={secure} />);

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  it('reveals secure text when the toggle is pressed', () => {
    render(<TextField label="Password" secure={secure} />);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('exposes its error as an alert', () => {
    render(<TextField label="Name" error="Enter a name." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('Stepper', () => {
  const stepperProps = {
    text: '50',
    labels: { input: 'Quantity', increment: 'Increase', decrement: 'Decrease' },
    onChangeText: jest.fn(),
    onIncrement: jest.fn(),
    onDecrement: jest.fn(),
  };

  it('commits once when the return key ends editing', async () => {
    const onCommit = jest.fn();
    render(<Stepper {...stepperProps} onCommit={onCommit} />);

    await userEvent.type(screen.getByLabelText('Quantity'), '0', { submitEditing: true });

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('has no buttons when locked', () => {
    render(<Stepper {...stepperProps} onCommit={jest.fn()} isLocked />);

    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});
