import type { Home } from '../../../shared/api/types';
import {
  type FormModel,
  useFormModel,
  useRowDraft,
} from '../../../shared/forms';
import { useSession } from '../../../shared/sync';
import {
  getHomeFormValues,
  type HomeFormValues,
  homeSchema,
  parseHomeForm,
} from '../domain/homeForm';
import { useSelectedHome } from './selectedHome';

export function useHomeForm(
  home?: Home,
  onSaved?: () => void,
): FormModel<HomeFormValues> {
  const { writer } = useSession();
  const { selectHome } = useSelectedHome();
  const { draft, saveChanges } = useRowDraft('homes', home);

  return useFormModel({
    schema: homeSchema,
    defaultValues: getHomeFormValues(draft),
    async onSubmit(values) {
      const fields = parseHomeForm(values);
      if (home) {
        await saveChanges(fields);
        selectHome(home.id);
      } else {
        const newHome = await writer.createRow('homes', fields);
        selectHome(newHome.id);
      }
      onSaved?.();
    },
  });
}
