export { DeleteButton } from './DeleteButton';
export { FieldLayout, FieldPair, type FieldProps, InputBox } from './Field';
export { FormScreen } from './FormScreen';
export { MoneyField } from './MoneyField';
export { PasswordField } from './PasswordField';
export { ChipField, DateField, SelectField } from './PickerFields';
export { RejectionNotice, useRowDraft } from './rowDraft';
export { TextField, type TextFieldProps } from './TextField';
export { type FormModel, useFormModel } from './useFormModel';
