import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { termFinder } from '../../../core/content/terms';
import '../../i18n';
import { Markdown } from '.';

const stimulus = {
  id: 'term-stimulus',
  term: 'Stimulus',
  aliases: [],
  definition: 'An event.',
  lessonIds: ['rbt-a1-lesson'],
};

test('headings, lists, tables and figures are drawn', () => {
  const source = [
    '## Rate & count',
    '3. **Count** it\n4. Divide',
    '| Measure | Unit |\n| --- | --- |\n| Latency | Seconds |\n| Count | |',
    '![Two "short" days](figure:sheet)',
    '![Not there](figure:constructor)',
  ].join('\n\n');
  const sheet = { type: 'table' as const, alt: 'A sheet', columns: ['Day'], rows: [['Monday']] };
  render(<Markdown source={source} figures={{ sheet }} />);

  expect(screen.getByRole('heading', { name: 'Rate & count' })).toBeTruthy();
  for (const words of ['4.', 'Count it', 'Seconds', 'Monday', 'Two "short" days'])
    expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByText('Not there')).toBeNull();
});

test('a key term opens its entry, and an unknown one is plain text', () => {
  const onTermPress = jest.fn();
  render(
    <Markdown
      source="Both [[cues::stimuli]] follow a [[mystery]]."
      findTerm={termFinder([stimulus])}
      onTermPress={onTermPress}
    />,
  );
  expect(screen.getByText('Both cues follow a mystery.')).toBeTruthy();
  fireEvent.press(screen.getByRole('link'));
  expect(onTermPress).toHaveBeenCalledWith(stimulus);
});

test.each([
  ['<script>alert(1)</script>', '<script>alert(1)</script>'],
  ['A <code><img/src=x onerror=alert(1)>', 'A <code><img/src=x onerror=alert(1)>'],
  ['<a href="javascript:alert(1)">go</a>', '<a href="javascript:alert(1)">go</a>'],
  ['![tracker](https://celerate.test/pixel.png)', 'tracker'],
  ['[go](javascript:alert(1)) [on]( JaVaScRiPt:alert(1)) [in](data:text/html,x)', 'go on in'],
  ['[["><img src=x>]]', '"><img src=x>'],
])('%s stays inert', (source, shown) => {
  render(<Markdown source={source} />);
  expect(screen.getByText(shown)).toBeTruthy();
  expect(screen.queryByRole('link')).toBeNull();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});
