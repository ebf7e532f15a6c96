import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { LocalFile } from '../../../shared/services';
import { Badge, Icon, Text } from '../../../shared/ui';
import { Thumbnail } from '../../documents';
import type { ReportFiles } from '../hooks/useReportFiles';

const TILE_CLASSES = 'w-1/3 p-1.5 active:opacity-70';

interface ScanPagesProps {
  pages: LocalFile[];
  actions: ReportFiles;
}

export function ScanPages({ pages, actions }: ScanPagesProps): ReactElement {
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {pages.map((page, index) => (
        <Pressable
          key={page.uri}
          role="button"
          aria-label={`Page ${index + 1}`}
          onPress={() => actions.showPageMenu(page)}
          className={TILE_CLASSES}
        >
          <Thumbnail uri={page.uri} type="inspection" className="h-32 w-full" />
          <View className="absolute bottom-3 left-3">
            <Badge label={String(index + 1)} tone="foreground" />
          </View>
        </Pressable>
      ))}
      {actions.canScanPage && (
        <Pressable
          role="button"
          onPress={actions.scanPage.run}
          className={TILE_CLASSES}
        >
          <View className="min-h-32 items-center justify-center gap-2 rounded-xl border border-dashed border-primary">
            <Icon icon={Camera} tone="primary" size={24} />
            <Text variant="label" tone="primary" className="text-center">
              Add page
            </Text>
          </View>
        </Pressable>
      )}
    </View>
  );
}
