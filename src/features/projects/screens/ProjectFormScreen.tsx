import type { ReactElement } from 'react';
import { findById } from '../../../shared/collections';
import {
  ChipField,
  DateField,
  FieldPair,
  FormScreen,
  MoneyField,
  RejectionNotice,
  SelectField,
  TextField,
} from '../../../shared/forms';

import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRows } from '../../../shared/sync';
import { Disclaimer } from '../../../shared/ui';
import { HomeSelectField } from '../../homes';
import { PRIORITY_OPTIONS } from '../domain/priority';
import { listCategoryOptions } from '../domain/projectForm';
import { STATUS_OPTIONS } from '../domain/status';
import { useProjectForm } from '../hooks/useProjectForm';

export function ProjectFormScreen({
  route,
}: ScreenProps<'ProjectForm'>): ReactElement {
  const { projectId } = route.params;
  const project = findById(useRows().projects, projectId);
  const form = useProjectForm(project, route.params.template);
  const isNew = projectId === undefined;
  const isComplete = form.watch('status') === 'complete';

  return (
    <FormScreen form={form} isRowDeleted={!isNew && !project}>
      <RejectionNotice resource="projects" rowId={projectId} />
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder="e.g. Replace the fence"
      />
      {isNew && <HomeSelectField form={form} name="homeId" />}
      {isNew && (
        <ChipField
          form={form}
          name="status"
          label="Status"
          options={STATUS_OPTIONS}
        />
      )}
      {isComplete && (
        <DateField form={form} name="completedAt" label="Completed on" />
      )}
      {isComplete && isNew && (
        <MoneyField
          form={form}
          name="finalCost"
          label="What it cost"
          hint="Saved as an expense on that date."
        />
      )}
      <SelectField
        form={form}
        name="category"
        label="Category"
        options={listCategoryOptions(project?.category)}
      />
      <FieldPair>
        <MoneyField
          form={form}
          name="estLow"
          label="Estimate, low"
          nextName="estHigh"
          dependentName="estHigh"
        />
        <MoneyField form={form} name="estHigh" label="Estimate, high" />
      </FieldPair>
      <SelectField
        form={form}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Anything worth remembering"
        multiline
      />
      <Disclaimer />
    </FormScreen>
  );
}
