import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { formatDate } from '../../../shared/format/dates';
import { joinDetails } from '../../../shared/format/text';
import { SyncBadge } from '../../../shared/layout';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Button, Text } from '../../../shared/ui';
import { PRIORITIES } from '../domain/priority';
import { StatusSelector } from './StatusSelector';

export function ProjectHeading({
  project,
}: {
  project: Project;
}): ReactElement {
  const navigation = useStackNavigation();
  const { homes, findings } = useRows();
  const finding = findById(findings, project.findingId);
  const { completedAt, conversationId } = project;

  return (
    <View className="-mb-1 gap-0.5">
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
