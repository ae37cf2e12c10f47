import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { QuestionView } from '.';
import '../../i18n';

const options = [
  { id: 'c', text: 'Duration', whyWrong: 'That is how long it lasts.' },
  { id: 'a', text: 'Latency', whyWrong: '' },
  { id: 'd', text: 'Rate', whyWrong: 'That is a count over time.' },
  { id: 'b', text: 'Magnitude', whyWrong: 'That is its force.' },
];
const figure = {
  type: 'line',
  alt: 'Nine seconds, then four.',
  xLabel: 'Trials',
  yLabel: 'Seconds',
  panels: [{ phases: [{ label: 'Baseline', values: [9, 4] }] }],
};
const question = {
  id: 'rbt-a1-q01',
  stem: 'What was measured?',
  correctId: 'a',
  rationale: 'Timing began at the instruction.',
  options,
  figure,
};
const view = props => <QuestionView question={question} options={options} {...props} />;

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('options are lettered by position and chosen by id', () => {
  const onChoose = jest.fn();
  render(view({ onChoose }));
  fireEvent.press(screen.getByRole('radio', { name: 'B. Latency' }));
  expect(onChoose).toHaveBeenCalledWith('a');
  expect(screen.getByLabelText(figure.alt)).toBeOnTheScreen();
});

test('Acceptance check 5: a wrong answer shows the rationale and a note on every wrong option', () => {
  render(view());
  screen.rerender(view({ chosenId: 'd', revealed: true }));
  for (const note of [
    question.rationale,
    ...options.map(option => option.whyWrong).filter(Boolean),
  ]) {
    expect(screen.getByText(note)).toBeOnTheScreen();
  }
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `Incorrect. The answer is B: Latency. ${question.rationale}`,
  );
});

test('a review marks an unanswered question, and announces nothing', () => {
  render(view({ revealed: true }));
  expect(screen.getByText('Not answered')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
