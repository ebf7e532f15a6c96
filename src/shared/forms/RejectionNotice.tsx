import type { ReactElement } from 'react';
import { getCodeMessage } from '../api/errors';
import {
  type EditableResource,
  isRejected,
  listRowEdits,
  useEdits,
} from '../sync';
import { Notice } from '../ui';

interface RejectionNoticeProps {
  resource: EditableResource;
  rowId: string | undefined;
}

export function RejectionNotice({
  resource,
  rowId,
}: RejectionNoticeProps): ReactElement | null {
  const code = listRowEdits(useEdits(), resource, rowId).find(
    isRejected,
  )?.rejectionCode;
  if (!code) {
    return null;
  }
  return (
    <Notice
      tone="destructive"
      title="Your change wasn't saved"
      message={`${getCodeMessage(code)} Save to apply it again.`}
    />
  );
}
