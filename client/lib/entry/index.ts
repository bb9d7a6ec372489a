export { deleteAutosave, listUnfinishedEntries, type Autosave } from './autosaves';
export * from './birthNumbers';
export * from './describeEntry';
export { getDraftFieldStatus, type EntryDraft } from './draftFields';
export * from './formSetup';
export { FormStorage } from './FormStorage';
export { createFormSchema, normalizeDurationText, type EntryFormValues } from './formValues';
export * from './milestonePreview';
export { listSuggestions } from './suggestions';
