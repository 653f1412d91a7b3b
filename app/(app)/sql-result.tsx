export { SqlResultScreen as default } from '@/features/sql-editor/results/sql-result-screen';
