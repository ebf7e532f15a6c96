import {
  DocumentFormScreen,
  DocumentViewerScreen,
} from '../../features/documents';
import { ExpenseFormScreen } from '../../features/expenses';
import { HomeFormScreen } from '../../features/homes';
import { ExploreIdeaScreen, SavedIdeaScreen } from '../../features/ideas';
import { ProjectFormScreen } from '../../features/projects';
import {
  FindingDetailScreen,
  FindingFormScreen,
  HighPriorityFindingsScreen,
  ImportReportScreen,
  MarkFixedScreen,
  RepairRequestPreviewScreen,
  RepairRequestScreen,
  ReportDateScreen,
  RestatedFindingsScreen,
} from '../../features/reports';
import { SearchScreen } from '../../features/search';
import { ValueBreakdownScreen } from '../../features/valuation';
import { ProjectDetailScreen } from '../screens/ProjectDetailScreen';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a user who has at least one home. */
export const MAIN_SCREENS = (
  <Stack.Group>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={{ title: 'Lintel', headerShown: false }}
    />
    <Stack.Screen
      name="HomeForm"
      component={HomeFormScreen}
      options={({ route }) => ({
        title: route.params.homeId ? 'Edit home' : 'Create home',
      })}
    />
    <Stack.Screen
      name="ProjectDetail"
      component={ProjectDetailScreen}
      options={{ title: 'Project' }}
    />
    <Stack.Screen
      name="ProjectForm"
      component={ProjectFormScreen}
      options={({ route }) => ({
        title: route.params.projectId ? 'Edit project' : 'Enter project',
      })}
    />
    <Stack.Screen
      name="ExpenseForm"
      component={ExpenseFormScreen}
      options={({ route }) => ({
        title: route.params.expenseId ? 'Edit expense' : 'Add expense',
      })}
    />
    <Stack.Screen
      name="DocumentViewer"
      component={DocumentViewerScreen}
      options={{ title: 'Document' }}
    />
    <Stack.Screen
      name="DocumentForm"
      component={DocumentFormScreen}
      options={{ title: 'Edit document' }}
    />
    <Stack.Screen
      name="ImportReport"
      component={ImportReportScreen}
      options={{ title: 'Import report' }}
    />
    <Stack.Screen
      name="ReportDate"
      component={ReportDateScreen}
      options={{ title: 'Change date' }}
    />
    <Stack.Screen
      name="FindingDetail"
      component={FindingDetailScreen}
      options={{ title: 'Finding' }}
    />
    <Stack.Screen
      name="FindingForm"
      component={FindingFormScreen}
      options={({ route }) => ({
        title: route.params.findingId ? 'Edit finding' : 'Add finding',
      })}
    />
    <Stack.Screen
      name="HighPriorityFindings"
      component={HighPriorityFindingsScreen}
      options={{ title: 'Fix these first' }}
    />
    <Stack.Screen
      name="MarkFixed"
      component={MarkFixedScreen}
      options={{ title: 'Already fixed' }}
    />
    <Stack.Screen
      name="RestatedFindings"
      component={RestatedFindingsScreen}
      options={{ title: 'Repeated findings' }}
    />
    <Stack.Screen
      name="RepairRequest"
      component={RepairRequestScreen}
      options={{ title: 'Repair request' }}
    />
    <Stack.Screen
      name="RepairRequestPreview"
      component={RepairRequestPreviewScreen}
      options={{ title: 'Preview' }}
    />
    <Stack.Screen
      name="ExploreIdea"
      component={ExploreIdeaScreen}
      options={{ title: 'Explore idea' }}
    />
    <Stack.Screen
      name="SavedIdea"
      component={SavedIdeaScreen}
      options={{ title: 'Conversation' }}
    />
    <Stack.Screen
      name="ValueBreakdown"
      component={ValueBreakdownScreen}
      options={{ title: 'How this is worked out' }}
    />
    <Stack.Screen name="Search" component={SearchScreen} />
  </Stack.Group>
);
