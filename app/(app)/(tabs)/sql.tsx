export { SqlEditorScreen as default } from '@/features/sql-editor/sql-editor-screen';
