export { RowEditorScreen as default } from '@/features/tables/row-editor/row-editor-screen';
