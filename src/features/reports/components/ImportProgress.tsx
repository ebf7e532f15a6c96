import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Report } from '../../../shared/api/types';
import { findById } from '../../../shared/collections';
import { formatFileSize } from '../../../shared/format/text';
import { useRows } from '../../../shared/sync';
import {
  Card,
  Icon,
  IconTile,
  ProgressBar,
  RowsSkeleton,
  Spinner,
  Text,
} from '../../../shared/ui';
import { useReportProgress } from '../hooks/useReportProgress';
import type { ReportUpload } from '../services/ReportImporter';

const STEPS = [
  { state: 'uploading', label: 'Uploading' },
  { state: 'queued', label: 'Queued' },
  { state: 'parsing', label: 'Reading pages' },
  { state: 'ready', label: 'Ready' },
] as const;

type StepState = (typeof STEPS)[number]['state'];

/** The part of the progress bar that the upload fills. */
const UPLOAD_FRACTION = 0.4;

interface ImportProgressProps {
  state: StepState;
  fraction: number;
  details: Partial<Record<StepState, string>>;
}

function ImportProgress({
  state,
  fraction,
  details,
}: ImportProgressProps): ReactElement {
  const activeIndex = STEPS.findIndex(step => step.state === state);
  return (
    <>
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-3">
          <IconTile icon={FileSearch} size="medium" />
          <View className="flex-1">
            <Text variant="cardTitle">Reading your report</Text>
            <Text variant="detail" tone="neutral">
              You can leave this screen.
            </Text>
          </View>
        </View>
        <ProgressBar
          label={`Import: ${STEPS[activeIndex]?.label}`}
          fraction={fraction}
        />
        {STEPS.map((step, index) => (
          <View key={step.state} className="flex-row items-center gap-3">
            {index < activeIndex && <Icon icon={CircleCheck} tone="success" />}
            {index === activeIndex && <Spinner />}
            {index > activeIndex && <Icon icon={Circle} />}
            <Text
              variant={index > activeIndex ? 'detail' : 'label'}
              tone={index > activeIndex ? 'neutral' : 'foreground'}
              className="flex-1"
            >
              {step.label}
            </Text>
            <Text variant="caption" tone="neutral" isAmount>
              {details[step.state]}
            </Text>
          </View>
        ))}
      </Card>
      <RowsSkeleton />
    </>
  );
}

export function UploadProgress({
  upload,
}: {
  upload: ReportUpload;
}): ReactElement {
  const { sentFraction } = upload;
  return (
    <ImportProgress
      state="uploading"
      fraction={sentFraction * UPLOAD_FRACTION}
      details={{ uploading: `${Math.round(sentFraction * 100)}%` }}
    />
  );
}

export function ParseProgress({ report }: { report: Report }): ReactElement {
  const { state, parsedPageCount, pageCount } = useReportProgress(report);
  const document = findById(useRows().documents, report.documentId);
  const isQueued = state === 'queued';
  const parsedFraction =
    isQueued || !pageCount ? 0 : parsedPageCount / pageCount;
  return (
    <ImportProgress
      state={isQueued ? 'queued' : 'parsing'}
      fraction={UPLOAD_FRACTION + parsedFraction * (1 - UPLOAD_FRACTION)}
      details={{
        uploading: document && formatFileSize(document.sizeBytes),
        parsing: isQueued ? undefined : `${parsedPageCount} of ${pageCount}`,
      }}
    />
  );
}
