import { QueryClient } from '@tanstack/react-query';
import { toMerged } from 'es-toolkit';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import { AdminContext, AdminUI, CustomRoutes, Resource } from 'react-admin';
import { Navigate, Route } from 'react-router-dom';
import { TRACKS } from '../core/content/tracks';
import { EDITABLE_KINDS, SHEET_KINDS } from '../core/wire/admin';
import { CoverageList } from './insights/CoverageList';
import { StatisticsList } from './insights/StatisticsList';
import { CreateItem, EditItem } from './items/ItemPages';
import { ItemList } from './items/ItemList';
import { LearnerList } from './learners/LearnerList';
import { LearnerPage } from './learners/LearnerPage';
import { ReportList } from './reports/ReportList';
import { dataProvider } from './services/dataProvider';
import { ImportPage } from './sheets/ImportPage';
import { adminTheme } from './shell/adminTheme';
import { LearnerTheme } from './shell/LearnerTheme';
import { NotFound } from './shell/NotFound';
import { Shell } from './shell/Shell';
import { EditorsOnly } from './signIn/EditorsOnly';
import { WeightsPage } from './weights/WeightsPage';
import { words } from './words';

const i18nProvider = polyglotI18nProvider(() => toMerged(englishMessages, words));
const themes = { theme: adminTheme('light'), darkTheme: adminTheme('dark') };
// The HTTP client retries by itself; offline, a save fails at once instead of waiting unseen.
const atOnce = { retry: false, networkMode: 'always' } as const;
const queryClient = new QueryClient({ defaultOptions: { queries: atOnce, mutations: atOnce } });

export function AdminApp() {
  return (
    <AdminContext {...{ dataProvider, i18nProvider, queryClient }} {...themes}>
      <LearnerTheme>
        <EditorsOnly>
          <AdminUI disableTelemetry layout={Shell} catchAll={NotFound}>
            {EDITABLE_KINDS.map(kind => (
              <Resource
                key={kind}
                name={kind}
                list={<ItemList key={kind} kind={kind} />}
                create={<CreateItem key={kind} kind={kind} />}
                edit={<EditItem kind={kind} />}
              />
            ))}
            <Resource name="reports" list={ReportList} />
            <Resource name="statistics" list={StatisticsList} />
            <Resource name="coverage" list={CoverageList} />
            <Resource name="learners" list={LearnerList} show={LearnerPage} />
            <CustomRoutes>
              {SHEET_KINDS.map(kind => (
                <Route key={kind} path={`/${kind}/import`} element={<ImportPage kind={kind} />} />
              ))}
              <Route path="/weights" element={<Navigate to={TRACKS[0]} replace />} />
              {TRACKS.map(track => (
                <Route
                  key={track}
                  path={`/weights/${track}`}
                  element={<WeightsPage track={track} />}
                />
              ))}
            </CustomRoutes>
          </AdminUI>
        </EditorsOnly>
      </LearnerTheme>
    </AdminContext>
  );
}
