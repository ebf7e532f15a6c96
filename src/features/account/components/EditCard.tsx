import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCodeMessage } from '../../../shared/api/errors';
import { type Edit, isRejected, useSendFailure } from '../../../shared/sync';
import { Button, Card, Text } from '../../../shared/ui';
import { getEditTitle, listEditDetails } from '../domain/describeEdit';
import { useEditActions } from '../hooks/useEditActions';

export function EditCard({ edit }: { edit: Edit }): ReactElement {
  const { applyAgain, confirmDiscard } = useEditActions(edit);
  const failure = useSendFailure();
  const errorCode =
    edit.rejectionCode ??
    (failure?.editId === edit.id ? failure.code : undefined);
  const details = listEditDetails(edit);

  return (
    <Card className="mb-3 gap-1">
      <Text variant="cardTitle">{getEditTitle(edit)}</Text>
      <Text variant="label" tone={isRejected(edit) ? 'destructive' : 'caution'}>
        {errorCode ? getCodeMessage(errorCode) : 'Waiting to sync'}
      </Text>
      {details.length > 0 && (
        <Text variant="detail" tone="neutral" selectable>
          {details.join('\n')}
        </Text>
      )}
      {errorCode !== undefined && (
        <View className="flex-row flex-wrap gap-3 pt-2">
          <Button
            label="Discard"
            variant="secondary"
            onPress={confirmDiscard}
            className="grow"
          />
          {isRejected(edit) && (
            <Button label="Apply again" onPress={applyAgain} className="grow" />
          )}
        </View>
      )}
    </Card>
  );
}
