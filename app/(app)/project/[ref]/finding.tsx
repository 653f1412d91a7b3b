export { FindingScreen as default } from '@/features/audit/finding-screen';
