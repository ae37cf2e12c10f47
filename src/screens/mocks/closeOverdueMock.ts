import { t } from 'i18next';
import { notify } from '../../components/Notices/notify';
import { finishMock } from '../../store/study';

export function closeOverdueMock(mockId: string): void {
  finishMock(mockId, { timeUp: true });
  notify(t('mocks.timeUp'));
}
