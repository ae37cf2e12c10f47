import { useEffect } from 'react';
import { Drawing, type DrawingName } from '../../../components/Drawing';
import { Headline } from '../../../components/Headline';
import { Stack } from '../../../components/Stack';
import { announce } from '../../../hooks/announce';

export interface CheerProps {
  drawing: DrawingName;
  title: string;
  message: string;
}

/** The head of a result, read out as it appears. */
export function Cheer({ drawing, title, message }: CheerProps) {
  useEffect(() => {
    announce(`${title}. ${message}`);
  }, [title, message]);
  return (
    <Stack gap="sm" align="center">
      <Drawing name={drawing} />
      <Headline title={title} message={message} />
    </Stack>
  );
}
