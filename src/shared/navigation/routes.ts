import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Project, ProjectStatus } from '../api/types';

export type HomeSection = 'overview' | 'report' | 'documents';

export type TabParams = {
  Home: { section: HomeSection } | undefined;
  Add: undefined;
  Ledger: { status?: ProjectStatus; homeId?: string } | undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  FirstHome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  HomeForm: { homeId?: string };
  ProjectDetail: { projectId: string; isJustEntered?: boolean };
  ProjectForm: {
    projectId?: string;
    template?: Pick<Project, 'homeId' | 'status'>;
  };
  ExpenseForm: { projectId: string; expenseId?: string };
  DocumentViewer: { documentId: string; page?: number };
  DocumentForm: { documentId: string };
  ImportReport: undefined;
  ReportDate: { reportId: string };
  FindingDetail: { findingId: string };
  FindingForm: { reportId: string; findingId?: string };
  HighPriorityFindings: { homeId: string };
  MarkFixed: { reportId: string };
  RestatedFindings: { reportId: string };
  RepairRequest: { reportId: string };
  RepairRequestPreview: {
    reportId: string;
    findingIds: string[];
    includeCosts: boolean;
  };
  ExploreIdea: undefined;
  SavedIdea: { conversationId: string };
  ValueBreakdown: { homeId: string };
  Search: undefined;
  Account: undefined;
  ChangePassword: undefined;
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<
  TabParams,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<StackParams>;

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
