export * from './ChoiceFields';
export * from './DiscardGuard';
export * from './FieldMessage';
export * from './ReasonField';
export * from './SaveActions';
export * from './SaveFormScreen';
export * from './TextField';
