import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlipCard } from '.';
import '../../i18n';
import { Button } from '../Button';

function tapTwice(from) {
  for (const timestamp of [from, from + 80]) {
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 9, pageY: 9, timestamp } });
  }
}

test('F12: two taps 80 ms apart flip a card once', () => {
  const onFlip = jest.fn();
  render(<FlipCard front="Count over time" back="Rate" flipped={false} onFlip={onFlip} />);
  tapTwice(1000);
  expect(onFlip).toHaveBeenCalledTimes(1);
});

test('F12: a button that is not guarded, such as a sprint mark, drops no tap', () => {
  const onPress = jest.fn();
  render(<Button label="Right" onPress={onPress} />);
  tapTwice(5000);
  expect(onPress).toHaveBeenCalledTimes(2);
});
