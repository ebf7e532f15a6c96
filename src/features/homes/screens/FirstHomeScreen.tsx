import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { FormScreen } from '../../../shared/forms';
import { HeaderButton } from '../../../shared/navigation/HeaderButton';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Text } from '../../../shared/ui';
import { HomeFields } from '../components/HomeFields';
import { useHomeForm } from '../hooks/useHomeForm';

/** The navigator replaces this screen with the tabs once a home exists. */
export function FirstHomeScreen({
  navigation,
}: ScreenProps<'FirstHome'>): ReactElement {
  const form = useHomeForm();
  return (
    <FormScreen form={form} shouldConfirmDiscard={false}>
      <HeaderButton
        label="Account"
        icon={CircleUser}
        onPress={() => navigation.navigate('Account')}
      />
      <Text tone="neutral" className="pb-2">
        A nickname is all you need to start. You can add the rest later.
      </Text>
      <HomeFields form={form} />
    </FormScreen>
  );
}
