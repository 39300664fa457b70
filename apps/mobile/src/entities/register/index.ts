export { ActionDialog } from './ActionDialog';
export { useDialogSlot, useOwnDialog } from './dialog-slot';
export { choicesOf, type FormFieldSpec, type FormShape } from './form-fields';
export { FormDialog } from './FormDialog';
export { Register } from './Register';
export { SearchField } from './SearchField';
export { useWholeList } from './use-whole-list';
