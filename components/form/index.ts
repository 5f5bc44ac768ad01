export * from './ChoiceFields';
export * from './DateField';
export * from './DiscardGuard';
export * from './FieldMessage';
export * from './ReasonField';
export * from './SaveFormScreen';
export * from './SubmitActions';
export * from './TextField';
