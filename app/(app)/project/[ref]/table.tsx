export { TableDetailScreen as default } from '@/features/tables/table-detail-screen';
