import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUser from 'lucide-react-native/icons/circle-user';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonth } from '../../../shared/format/dates';
import { formatCount } from '../../../shared/format/text';
import { ScrollContent, StackScreen } from '../../../shared/layout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useEdits, useSession } from '../../../shared/sync';
import {
  Card,
  Icon,
  IconTile,
  ListRow,
  type MenuItem,
  type Option,
  type RowPosition,
  Section,
  SegmentedControl,
  Text,
} from '../../../shared/ui';
import { type Appearance, useAppearance } from '../hooks/appearance';
import { useAccountActions } from '../hooks/useAccountActions';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function SettingRow({
  label,
  description,
  icon,
  tone,
  onSelect,
  isFirst,
  isLast,
}: MenuItem & Partial<RowPosition>): ReactElement {
  return (
    <ListRow isFirst={isFirst} isLast={isLast} onPress={onSelect}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="cardTitle">{label}</Text>
        {description !== undefined && (
          <Text variant="detail" tone="neutral">
            {description}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} />
    </ListRow>
  );
}

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { user } = useSession();
  const editCount = useEdits().length;
  const { appearance, setAppearance } = useAppearance();
  const { requestSignOut, requestDeletion } = useAccountActions();

  return (
    <StackScreen>
      <ScrollContent>
        <Card className="flex-row items-center gap-3">
          <IconTile icon={CircleUser} size="medium" />
          <View className="flex-1">
            <Text variant="cardTitle" selectable>
              {user.email}
            </Text>
            <Text variant="detail" tone="neutral">
              Joined {formatMonth(user.createdAt)}
            </Text>
          </View>
        </Card>
        <Section title="Appearance">
          <SegmentedControl
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <Section title="Your account">
          <SettingRow
            isFirst
            label="Sync status"
            description={
              editCount > 0
                ? formatCount(editCount, 'unsent change')
                : 'Everything is synced'
            }
            icon={RefreshCw}
            tone={editCount > 0 ? 'caution' : 'success'}
            onSelect={() => navigation.navigate('SyncStatus')}
          />
          {user.hasPassword && (
            <SettingRow
              label="Change password"
              icon={KeyRound}
              onSelect={() => navigation.navigate('ChangePassword')}
            />
          )}
          <SettingRow
            isLast
            label="Sign out"
            icon={LogOut}
            tone="neutral"
            onSelect={requestSignOut}
          />
        </Section>
        <SettingRow
          isFirst
          isLast
          label="Delete account"
          icon={Trash}
          tone="destructive"
          onSelect={requestDeletion}
        />
      </ScrollContent>
    </StackScreen>
  );
}
