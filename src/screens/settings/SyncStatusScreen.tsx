import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { usePageColumn } from '../../components/Page/usePageColumn';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { SyncSummary } from './SyncSummary';
import { useSyncReport, type ReportLine } from './useSyncReport';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const sections = useSyncReport();
  return (
    <Page body="list" header={<Header title={t('navigation.SyncStatus')} parent="/settings" />}>
      <SectionList
        sections={sections}
        contentContainerStyle={usePageColumn()}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={SyncSummary}
        ListEmptyComponent={
          <EmptyState
            drawing="cards"
            title={t('sync.allClear.title')}
            message={t('sync.allClear.message')}
          />
        }
        renderSectionHeader={({ section: { title, about, data } }) => (
          <Stack gap="xs" style={styles.section}>
            <SectionTitle title={title} right={<Badge tone="main" label={String(data.length)} />} />
            <Text variant="small" color="secondary">
              {about}
            </Text>
          </Stack>
        )}
        renderItem={({ item }) => <Line {...item} />}
      />
    </Page>
  );
}

function Line({ caption, subject, detail }: ReportLine) {
  return (
    <Card style={styles.line}>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
      {!!subject && <Text>{subject}</Text>}
      {!!detail && (
        <Text variant="label" weight="semiBold">
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: space.md },
  line: { gap: space.xs, marginTop: space.row },
});
