export * from './ChoiceFields';
export * from './DiscardGuard';
export * from './FieldMessage';
export * from './TextField';
export * from './SaveActions';
export * from './SaveFormScreen';
