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
  ProjectHeading,
  useProjectMenu,
} from '../../features/projects';
import type { Project } from '../../shared/api/types';
import { findById } from '../../shared/collections';
import {
  DeletedState,
  RefreshableContent,
  StackScreen,
} from '../../shared/layout';
import { HeaderButton } from '../../shared/navigation/HeaderButton';
import {
  type ScreenProps,
  useStackNavigation,
} from '../../shared/navigation/routes';
import { useRows } from '../../shared/sync';
import {
  Button,
  Notice,
  Section,
  Text,
  useIsNarrowScreen,
} from '../../shared/ui';

function ProjectActions({ project }: { project: Project }): ReactElement {
  const navigation = useStackNavigation();
  const addDocument = useAddDocument(project.homeId, project.id);
  const isNarrow = useIsNarrowScreen();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Attach"
        variant="secondary"
        icon={isNarrow ? undefined : Paperclip}
        onPress={addDocument}
        className="grow"
      />
      <Button
        label="Add expense"
        icon={isNarrow ? undefined : Plus}
        onPress={() =>
          navigation.navigate('ExpenseForm', { projectId: project.id })
        }
        className="grow-[4]"
      />
    </View>
  );
}

interface ProjectDetailProps {
  project: Project;
  isJustEntered?: boolean;
}

function ProjectDetail({
  project,
  isJustEntered,
}: ProjectDetailProps): ReactElement {
  const navigation = useStackNavigation();
  const showProjectMenu = useProjectMenu(project);
  const { id: projectId, homeId, status, notes } = project;

  return (
    <StackScreen footer={<ProjectActions project={project} />}>
      <HeaderButton label="Project options" onPress={showProjectMenu} />
      <RefreshableContent>
        {isJustEntered && status === 'complete' && (
          <Notice
            tone="primary"
            icon={Plus}
            title="Enter another past project"
            onPress={() =>
              navigation.replace('ProjectForm', {
                template: { homeId, status },
              })
            }
          />
        )}
        <ProjectHeading project={project} />
        <BudgetCard project={project} />
        <Section title="Notes">
          {notes === '' ? (
            <Button
              label="Add notes"
              variant="link"
              onPress={() => navigation.navigate('ProjectForm', { projectId })}
              className="-my-3 self-start"
            />
          ) : (
            <Text selectable>{notes}</Text>
          )}
        </Section>
        <ExpensesSection projectId={projectId} />
        <ProjectDocumentsSection projectId={projectId} />
        <HistorySection projectId={projectId} />
      </RefreshableContent>
    </StackScreen>
  );
}

export function ProjectDetailScreen({
  route,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { projectId, isJustEntered } = route.params;
  const project = findById(useRows().projects, projectId);
  return project ? (
    <ProjectDetail project={project} isJustEntered={isJustEntered} />
  ) : (
    <DeletedState noun="project" />
  );
}
