import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Scope } from '../../../../core/content/catalog';
import type { Domain } from '../../../../core/content/schema';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { useCourse } from '../../../hooks/useStudyDay';
import { space } from '../../../theme';

interface ScopeListProps {
  describe: (scope: Scope) => { hint: string; seen: number; total: number };
  onChoose: (scope: Scope) => void;
}

/** The track's domains, each of which unfolds into its topics. */
export function ScopeList(props: ScopeListProps) {
  return (
    <Stack>
      {useCourse().catalog.domains.map(domain => (
        <DomainCard key={domain.id} domain={domain} {...props} />
      ))}
    </Stack>
  );
}

function DomainCard({
  domain: { id: domainId, code, name },
  describe,
  onChoose,
}: ScopeListProps & { domain: Domain }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const tasks = useCourse().catalog.tasks.filter(task => task.domainId === domainId);
  const topics = t('study.scope.topics', { count: tasks.length });
  const { hint, seen, total } = describe({ domainId });
  return (
    <Card style={styles.card}>
      <ListRow
        plain
        title={t('study.scope.coded', { code, name })}
        hint={hint}
        onPress={() => onChoose({ domainId })}
      />
      <Row>
        <Stack grow>
          <ProgressBar label={t('study.scope.seen', { name })} value={seen} max={total} />
        </Stack>
        <Button
          small
          variant="quiet"
          icon={unfolded ? ChevronUp : ChevronDown}
          label={topics}
          aria-label={t('study.scope.topicsOf', { topics, name })}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.toggle}
        />
      </Row>
      {unfolded && (
        <Stack gap="sm" style={styles.topics}>
          {tasks.map(({ id: taskId, code, text }) => (
            <Fragment key={taskId}>
              <Divider />
              <ListRow
                plain
                title={t('study.scope.coded', { code, name: text })}
                hint={describe({ taskId }).hint}
                onPress={() => onChoose({ taskId })}
              />
            </Fragment>
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.row, paddingBottom: space.xs },
  toggle: { minWidth: 112, justifyContent: 'flex-end', marginRight: -space.sm },
  topics: { paddingBottom: space.sm },
});
