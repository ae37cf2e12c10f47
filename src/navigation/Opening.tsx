import { Page } from '../components/Page';

/** The bare page, for the moment in which storage is read. A spinner would only flash. */
export function Opening() {
  return <Page body="list">{null}</Page>;
}
