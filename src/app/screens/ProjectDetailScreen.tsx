import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ProjectDocumentsSection,
  useAddDocument,
} from '../../features/documents';
import { ExpensesSection } from '../../features/expenses';
import {
  BudgetCard,
  HistorySection,
  PRIORITIES,
  StatusSelector,
  useProjectMenu,
} from '../../features/projects';
import type { Project } from '../../shared/api/types';
import { findById } from '../../shared/collections';
import { formatDate } from '../../shared/format/dates';
import { joinDetails } from '../../shared/format/text';
import {
  DeletedState,
  RefreshableContent,
  StackScreen,
  SyncBadge,
} from '../../shared/layout';
import { HeaderButton } from '../../shared/navigation/HeaderButton';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../shared/navigation/routes';
import { useRows } from '../../shared/sync';
import { Button, Section, Text } from '../../shared/ui';

function ProjectHeading({ project }: { project: Project }): ReactElement {
  const navigation = useStackNavigation();
  const { homes, findings } = useRows();
  const finding = findById(findings, project.findingId);
  const { completedAt, conversationId } = project;

  return (
    <View className="-mb-2">
      <Text role="heading" variant="title">
        {project.title}
      </Text>
      <Text variant="detail" tone="neutral">
        {joinDetails(
          findById(homes, project.homeId)?.nickname,
          project.category,
          completedAt
            ? `Completed ${formatDate(completedAt)}`
            : PRIORITIES[project.priority].label,
        )}
      </Text>
      <SyncBadge resource="projects" rowId={project.id} />
      <View className="flex-row flex-wrap gap-x-3">
        <StatusSelector project={project} />
        {finding && (
          <Button
            label={
              finding.evidencePage
                ? `From a finding on page ${finding.evidencePage}`
                : 'From a finding'
            }
            variant="link"
            icon={Link}
            onPress={() =>
              navigation.navigate(
                'FindingDetail',
                { findingId: finding.id },
                { pop: true },
              )
            }
          />
        )}
        {conversationId !== null && (
          <Button
            label="Open the conversation"
            variant="link"
            icon={MessageCircle}
            onPress={() => navigation.navigate('SavedIdea', { conversationId })}
          />
        )}
      </View>
    </View>
  );
}

function ProjectDetail({ project }: { project: Project }): ReactElement {
  const navigation = useStackNavigation();
  const showProjectMenu = useProjectMenu(project);
  const addDocument = useAddDocument(project.homeId, project.id);

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Attach"
        variant="secondary"
        icon={Paperclip}
        onPress={addDocument}
        className="grow"
      />
      <Button
        label="Add expense"
        icon={Plus}
        onPress={() =>
          navigation.navigate('ExpenseForm', { projectId: project.id })
        }
        className="grow-[4]"
      />
    </View>
  );
  return (
    <StackScreen footer={footer}>
      <HeaderButton label="Project options" onPress={showProjectMenu} />
      <RefreshableContent>
        <ProjectHeading project={project} />
        <BudgetCard project={project} />
        {project.notes !== '' && (
          <Section title="Notes">
            <Text selectable>{project.notes}</Text>
          </Section>
        )}
        <ExpensesSection projectId={project.id} />
        <ProjectDocumentsSection projectId={project.id} />
        <HistorySection projectId={project.id} />
      </RefreshableContent>
    </StackScreen>
  );
}

export function ProjectDetailScreen({
  route,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const project = findById(useRows().projects, route.params.projectId);
  return project ? (
    <ProjectDetail project={project} />
  ) : (
    <DeletedState noun="project" />
  );
}
