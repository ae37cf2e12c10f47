import type { Option } from '../../../core/content/schema';
import type { Shortcuts } from '../../hooks/useShortcuts';

export const letterAt = (position: number) => 'ABCD'.charAt(position);

/** For `useShortcuts`: an option's letter or its number chooses it. */
export const optionShortcuts = (
  options: readonly Option[],
  onChoose: (optionId: string) => void,
): Shortcuts =>
  Object.fromEntries(
    options.flatMap(({ id }, position) =>
      [letterAt(position).toLowerCase(), String(position + 1)].map(key => [
        key,
        () => onChoose(id),
      ]),
    ),
  );
