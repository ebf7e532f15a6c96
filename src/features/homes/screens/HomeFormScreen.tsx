import type { ReactElement } from 'react';
import { findById, isMissing } from '../../../shared/collections';
import {
  DeleteButton,
  FormScreen,
  RejectionNotice,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows, useSession } from '../../../shared/sync';
import { HomeFields } from '../components/HomeFields';
import { useHomeForm } from '../hooks/useHomeForm';

export function HomeFormScreen({
  navigation,
  route,
}: ScreenProps<'HomeForm'>): ReactElement {
  const { homeId } = route.params;
  const { writer } = useSession();
  const { homes } = useRows();
  const home = findById(homes, homeId);
  const form = useHomeForm(home, () =>
    navigation.popTo('Tabs', {
      screen: 'Home',
      params: { section: 'overview' },
    }),
  );

  return (
    <FormScreen form={form} isRowDeleted={isMissing(homes, homeId)}>
      <RejectionNotice resource="homes" rowId={homeId} />
      <HomeFields form={form} />
      {home && (
        <DeleteButton
          form={form}
          noun="home"
          consequence={`The projects, expenses, findings, documents and value history of ${home.nickname} go with it. This can't be undone.`}
          onDelete={() => writer.deleteRow('homes', home)}
        />
      )}
    </FormScreen>
  );
}
